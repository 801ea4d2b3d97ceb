import { getDuelCount, type Rivalry } from "@palmares/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { useFormatter } from "@/i18n/format";
import { getSpace, MIN_TOUCH_SIZE } from "@/theme";
import { Column, Row } from "@/ui/Layout";
import { Select } from "@/ui/Select";
import { Text } from "@/ui/Text";

import { HeadToHeadBar } from "./HeadToHeadBar";
import type { PlayerPair } from "./playerPair";
import { PlayerAvatar } from "../members/PlayerAvatar";
import { usePlayerDirectory } from "../members/playerDirectory";

const AVATAR_SIZE = 62;
/** The screen width that each character of the score needs at its large size. */
const LARGE_SCORE_CHARACTER_WIDTH = 72;

interface RivalryScoreboardProps {
  rivalry: Rivalry;
  pair: PlayerPair;
  candidateIds: readonly string[];
  onChange(pair: PlayerPair): void;
}

export function RivalryScoreboard({
  rivalry,
  pair,
  candidateIds,
  onChange,
}: RivalryScoreboardProps): ReactElement {
  const { playerId, opponentId } = pair;
  const { aheadCount: ahead, behindCount: behind, tiedCount: tied } = rivalry;
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const getPlayer = usePlayerDirectory();
  const names = { player: getPlayer(playerId).name, opponent: getPlayer(opponentId).name };
  const options = candidateIds.map((id) => ({ value: id, label: getPlayer(id).name }));
  const duelCount = getDuelCount(rivalry);
  // Rounded once, so that the two percentages add up to 100.
  const playerOdds = Math.round(rivalry.expectedScore * 100) / 100;
  const score = `${ahead}–${behind}`;
  const hasRoomForLargeScore =
    useWindowDimensions().width >= score.length * LARGE_SCORE_CHARACTER_WIDTH;

  return (
    <Column gap={2}>
      <Text variant="label" color="accentText" align="center" role="heading">
        {duelCount > 0
          ? t("players.rivalry.heading", { count: duelCount })
          : t("players.rivalry.title")}
      </Text>
      <Column>
        <Row style={styles.portraits}>
          <PlayerAvatar playerId={playerId} size={AVATAR_SIZE} />
          <Column
            accessible
            aria-label={t("players.rivalry.recordLabel", { ...names, ahead, behind, tied })}
            align="center"
            fill
          >
            <Text
              variant="largeValue"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={hasRoomForLargeScore && styles.largeScore}
            >
              {score}
            </Text>
            {tied > 0 && (
              <Text variant="caption" color="textMuted" align="center">
                {t("players.rivalry.ties", { count: tied })}
              </Text>
            )}
          </Column>
          <PlayerAvatar playerId={opponentId} size={AVATAR_SIZE} />
        </Row>
        <Row justify="space-between">
          <Select
            label={t("players.rivalry.player")}
            options={options}
            value={playerId}
            onChange={(id) =>
              onChange({ playerId: id, opponentId: id === opponentId ? playerId : opponentId })
            }
            style={styles.select}
          />
          <Select
            label={t("players.rivalry.opponent")}
            options={options}
            value={opponentId}
            onChange={(id) =>
              onChange({ playerId: id === playerId ? opponentId : playerId, opponentId: id })
            }
            style={styles.select}
          />
        </Row>
      </Column>
      {duelCount > 0 && <HeadToHeadBar pair={pair} record={rivalry} height={10} />}
      <Text variant="caption" color="textMuted" align="center">
        {t("players.rivalry.odds", {
          ...names,
          playerOdds: formatPercent(playerOdds),
          opponentOdds: formatPercent(1 - playerOdds),
        })}
      </Text>
    </Column>
  );
}

const PORTRAIT_INSET = getSpace(4);

const styles = StyleSheet.create({
  portraits: { paddingHorizontal: PORTRAIT_INSET },
  largeScore: { fontSize: 42, lineHeight: 50 },
  select: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: AVATAR_SIZE + 2 * PORTRAIT_INSET,
    maxWidth: "48%",
    justifyContent: "center",
    paddingHorizontal: 0,
    borderWidth: 0,
    backgroundColor: "transparent",
  },
});
