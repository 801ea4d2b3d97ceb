import type { Championship } from "@palmares/api-schema";
import type { RoundResult } from "@palmares/core";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import CircleDot from "lucide-react-native/icons/circle-dot";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useCurrentLeague } from "@/features/league-home/useCurrentLeague";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Layout";
import { ListRow } from "@/ui/ListRow";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

import { RoundNumeral } from "../RoundNumeral";
import { useChampionshipText } from "../useChampionshipText";

interface RoundRowProps {
  result: RoundResult;
  championshipStatus: Championship["status"];
  isExpanded: boolean;
  onToggle(): void;
}

export function RoundRow({
  result: { round, outcomes, winnerIds },
  championshipStatus,
  isExpanded,
  onToggle,
}: RoundRowProps): ReactElement {
  const { t } = useTranslation();
  const { getNames } = useChampionshipText();
  const { gamesById } = useCurrentLeague();
  const isOpen = championshipStatus === "active" && round.status === "open";
  const game = round.gameId === null ? undefined : gamesById.get(round.gameId);

  const subtitleParts = [game?.name ?? t("championships.round.anyGame")];
  if (!isOpen && winnerIds.length > 0) {
    subtitleParts.push(t("championships.round.winners", getNames(winnerIds)));
  } else if (outcomes.length > 0) {
    subtitleParts.push(t("common.matchCount", { count: outcomes.length }));
  }

  const color = isOpen ? "positive" : "textMuted";
  const status = championshipStatus === "active" && (
    <>
      <Icon icon={isOpen ? CircleDot : Lock} size={14} color={color} />
      <Text variant="caption" color={color} maxFontSizeMultiplier={1.2}>
        {t(`championships.round.status.${round.status}`)}
      </Text>
    </>
  );
  const isExpandable = championshipStatus !== "draft";
  const row = (
    <ListRow
      title={round.name}
      subtitle={subtitleParts.join(" · ")}
      leading={<RoundNumeral index={round.index} />}
      trailing={
        isExpandable && (
          <Row gap={1} style={styles.trailing}>
            {status}
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={16} color="textMuted" />
          </Row>
        )
      }
      hasDivider={false}
    />
  );
  if (!isExpandable) return row;
  return (
    <Touchable aria-expanded={isExpanded} onPress={() => onToggle()}>
      {row}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  trailing: { flexShrink: 0 },
});
