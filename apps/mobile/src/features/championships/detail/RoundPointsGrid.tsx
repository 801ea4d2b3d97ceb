import type { ChampionshipTable, RoundScore } from "@palmares/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { usePlayerDirectory } from "@/features/members/playerDirectory";
import { usePagedItems } from "@/features/players/usePagedItems";
import { formatRoman } from "@/i18n/format";
import { createThemedStyles, getSpace } from "@/theme";
import { Column, Row } from "@/ui/Layout";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";

// Rows have a fixed height, so that the names line up with the scores that scroll beside them.
const ROW_HEIGHT = 42;
const MAX_FONT_SCALE = 1.3;

export function RoundPointsGrid({ table }: { table: ChampionshipTable }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const getPlayer = usePlayerDirectory();
  const { rounds } = table;
  const { visibleItems: standings, showMoreButton } = usePagedItems(table.standings);
  if (standings.length === 0) return null;
  const hasDroppedRound = standings.some(({ roundScores }) =>
    roundScores.some((score) => score?.isCounted === false),
  );

  function describeScore(score: RoundScore | null, index: number): string {
    const round = rounds[index]?.round.name ?? "";
    if (score === null) return t("championships.grid.noScore", { round });
    const points = t("championships.points", { count: score.points });
    if (!score.isCounted) return t("championships.grid.droppedScore", { round, points });
    return t(`championships.grid.${score.isWin ? "wonScore" : "score"}`, { round, points });
  }

  return (
    <Section title={t("championships.grid.title")}>
      <Row align="flex-start">
        <Column aria-hidden style={styles.names}>
          <View style={styles.row} />
          {standings.map(({ playerId }) => (
            <Row key={playerId} style={styles.row}>
              <Text
                variant="itemTitle"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={styles.name}
              >
                {getPlayer(playerId).name}
              </Text>
            </Row>
          ))}
        </Column>
        <ScrollView horizontal contentContainerStyle={styles.scores}>
          <Row aria-hidden style={styles.row}>
            {rounds.map(({ round }) => (
              <View key={round.id} style={styles.cell}>
                <Text variant="smallValue" color="accentText" allowFontScaling={false}>
                  {formatRoman(round.index + 1)}
                </Text>
              </View>
            ))}
          </Row>
          {standings.map(({ playerId, roundScores }) => (
            <Row
              key={playerId}
              accessible
              aria-label={[getPlayer(playerId).name, ...roundScores.map(describeScore)].join(". ")}
              style={styles.row}
            >
              {roundScores.map((score, index) => (
                <ScoreCell key={index} score={score} />
              ))}
            </Row>
          ))}
        </ScrollView>
      </Row>
      {showMoreButton}
      <Text variant="caption" color="textMuted" style={styles.legend}>
        {t("championships.grid.legend")}
        {hasDroppedRound && ` ${t("championships.grid.droppedLegend")}`}
      </Text>
    </Section>
  );
}

function ScoreCell({ score }: { score: RoundScore | null }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.cell}>
      <View style={[styles.score, score?.isWin && styles.wonScore]}>
        <Text
          variant="caption"
          color={score?.isCounted ? "text" : "textMuted"}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={score?.isCounted === false && styles.droppedScore}
        >
          {score?.points ?? "·"}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  names: { width: "30%" },
  name: { fontSize: 15 },
  scores: { flexGrow: 1, flexDirection: "column" },
  row: { height: ROW_HEIGHT, borderBottomWidth: 1, borderBottomColor: colors.border },
  cell: { flexGrow: 1, width: 36, alignItems: "center" },
  score: { minWidth: 30, height: 30, alignItems: "center", justifyContent: "center" },
  wonScore: {
    borderRadius: 15,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentBackground,
  },
  droppedScore: { textDecorationLine: "line-through" },
  legend: { marginTop: getSpace(2) },
}));
