import type { Standing } from "@palmares/core";
import { useRouter } from "expo-router";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useFormatter } from "@/i18n/format";
import { getSpace, medalColors } from "@/theme";
import { Column, Row } from "@/ui/Layout";
import { formatSigned, SignedNumber } from "@/ui/SignedNumber";
import { Text } from "@/ui/Text";
import { TouchableRow } from "@/ui/TouchableRow";

import { PlayerAvatar } from "../members/PlayerAvatar";
import { usePlayerDirectory } from "../members/playerDirectory";

interface StandingRowProps {
  standing: Standing;
}

function StandingRowContent({ standing }: StandingRowProps): ReactElement {
  const { player, rank, rating, ratingChange, matchesPlayed, winRate, podiumCounts } = standing;
  const { t } = useTranslation();
  const { formatOrdinal, formatPercent } = useFormatter();
  const router = useRouter();
  const isLargeText = useWindowDimensions().fontScale > 1;
  const { name } = usePlayerDirectory()(player.id);

  const record =
    matchesPlayed === 0
      ? t("standings.noMatches")
      : t("standings.record", { count: matchesPlayed, winRate: formatPercent(winRate) });
  const subtitle = player.archivedAt ? `${t("standings.archived")} · ${record}` : record;
  const [gold, silver, bronze] = podiumCounts;
  const rankLabel = rank === null ? t("standings.unranked") : formatOrdinal(rank);
  const labelParts = [
    t("standings.rowLabel", { rank: rankLabel, name, rating }),
    ratingChange !== null && t("standings.changeLabel", { change: formatSigned(ratingChange) }),
    subtitle,
    matchesPlayed > 0 && t("standings.medalsLabel", { gold, silver, bronze }),
  ];

  return (
    <TouchableRow
      accessibilityLabel={labelParts.filter(Boolean).join(", ")}
      onPress={() => router.navigate(`/league/${player.leagueId}/player/${player.id}`)}
    >
      <Text variant="smallValue" color="accentText" maxFontSizeMultiplier={1.3} style={styles.rank}>
        {rank ?? "–"}
      </Text>
      <PlayerAvatar playerId={player.id} />
      <Column gap={0.5} fill>
        <Row justify="space-between" wrap={isLargeText} style={styles.line}>
          <Text variant="itemTitle">{name}</Text>
          <Row gap={2} style={styles.trailing}>
            {ratingChange !== null && <SignedNumber value={ratingChange} />}
            <Text variant="statValue" color={rank === null ? "textMuted" : "text"}>
              {rating}
            </Text>
          </Row>
        </Row>
        <Row justify="space-between" wrap style={styles.line}>
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
          {matchesPlayed > 0 && <MedalCounts counts={podiumCounts} />}
        </Row>
      </Column>
    </TouchableRow>
  );
}

function MedalCounts({ counts }: { counts: readonly number[] }): ReactElement {
  return (
    <Row gap={1.5}>
      {medalColors.map((backgroundColor, index) => (
        <Row key={backgroundColor} gap={0.5}>
          <View style={[styles.medal, { backgroundColor }]} />
          <Text variant="caption" color="textMuted">
            {counts[index]}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

// Standings are rebuilt on every save, so rows compare by value and not by identity.
function arePropsEqual(
  { standing: first }: StandingRowProps,
  { standing: second }: StandingRowProps,
): boolean {
  return (
    first.player === second.player &&
    first.rank === second.rank &&
    first.rating === second.rating &&
    first.ratingChange === second.ratingChange &&
    first.matchesPlayed === second.matchesPlayed &&
    first.podiumCounts.every((count, index) => count === second.podiumCounts[index])
  );
}

export const StandingRow = memo(StandingRowContent, arePropsEqual);

const styles = StyleSheet.create({
  rank: { minWidth: getSpace(4), flexShrink: 0 },
  line: { columnGap: getSpace(2) },
  trailing: { marginLeft: "auto" },
  medal: { width: 8, height: 8, borderRadius: 4 },
});
