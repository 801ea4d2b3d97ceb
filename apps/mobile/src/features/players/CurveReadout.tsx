import { getMatchDay, type RatingPoint } from "@palmares/core";
import { useRouter } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormatter } from "@/i18n/format";
import { getSpace, MIN_TOUCH_SIZE } from "@/theme";
import { Icon } from "@/ui/Icon";
import { Column } from "@/ui/Layout";
import { SignedNumber } from "@/ui/SignedNumber";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

import { useGameDirectory } from "./useGameDirectory";
import { useCurrentLeague } from "../league-home/useCurrentLeague";

/** The match under the curve's cursor. Its lines never wrap, so scrubbing does not move the layout. */
export function CurveReadout({ point }: { point: RatingPoint }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDay, formatOrdinal } = useFormatter();
  const router = useRouter();
  const getGame = useGameDirectory();
  const outcome = useCurrentLeague().replay.outcomesByMatchId.get(point.matchId);
  const result = outcome?.results.find(({ playerId }) => playerId === point.playerId);
  if (!result) return null;

  const { match, position, ratingBefore, ratingAfter } = result;
  const description = [
    formatDay(getMatchDay(match), "short"),
    formatOrdinal(position),
    getGame(match.gameId).name,
  ].join(" · ");
  return (
    <Touchable
      aria-label={t("players.curve.openMatch", { description })}
      onPress={() => router.navigate(`/league/${match.leagueId}/match/${match.id}`)}
      style={styles.readout}
    >
      <Column fill>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {description}
        </Text>
      </Column>
      <SignedNumber value={ratingAfter - ratingBefore} />
      <Text variant="smallValue">{ratingAfter}</Text>
      <Icon icon={ChevronRight} size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  readout: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: getSpace(2),
  },
});
