import type { MatchResult } from "@palmares/api-schema";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useCurrentLeague } from "@/features/league-home/useCurrentLeague";
import { PlayerAvatar } from "@/features/members/PlayerAvatar";
import { usePlayerDirectory } from "@/features/members/playerDirectory";
import { useFormatter } from "@/i18n/format";
import type { DeviceMatch } from "@/sync";
import { Column, Row } from "@/ui/Layout";
import { ListRow } from "@/ui/ListRow";
import { formatSigned, SignedNumber } from "@/ui/SignedNumber";
import { Text } from "@/ui/Text";

import { useCountUp } from "./useCountUp";
import { getTeamLetter, sortByPosition, useMatchText } from "./useMatchText";

interface MatchResultsProps {
  match: DeviceMatch;
  /** Counts each rating to its new value. */
  isAnimated?: boolean;
}

/** Each participant's position, score and rating change. A row opens the player. */
export function MatchResults({ match, isAnimated = false }: MatchResultsProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatOrdinal } = useFormatter();
  const { formatScore } = useMatchText();
  const getPlayer = usePlayerDirectory();
  const { replay } = useCurrentLeague();
  const progress = useCountUp(isAnimated);
  // The replay holds the accepted version of a rejected edit, whose ratings do not apply here.
  const outcome =
    match.syncState === "rejected" ? undefined : replay.outcomesByMatchId.get(match.id);
  const hasPositions = match.format !== "cooperative";

  function renderResult(result: MatchResult): ReactElement {
    const player = getPlayer(result.playerId);
    const rating = outcome?.isRated
      ? outcome.results.find(({ playerId }) => playerId === player.id)
      : undefined;
    const { ratingBefore: before = 0, ratingAfter: after = 0 } = rating ?? {};
    const shownDelta = Math.round((after - before) * progress);
    const details = [
      result.teamIndex !== null &&
        t("matches.editor.team", { letter: getTeamLetter(result.teamIndex) }),
      result.score !== null && formatScore(result.score),
    ];
    const subtitle = [rating && `${before} → ${before + shownDelta}`, ...details];
    const label = [
      hasPositions && formatOrdinal(result.position),
      player.name,
      ...details,
      rating && `${t("matches.detail.rating", { before, after })}, ${formatSigned(after - before)}`,
    ];
    return (
      <ListRow
        key={result.id}
        title={player.name}
        subtitle={subtitle.filter(Boolean).join(" · ") || undefined}
        accessibilityLabel={label.filter(Boolean).join(", ")}
        leading={
          <Row gap={2}>
            {hasPositions && (
              <Text variant="smallValue" color="accentText" style={styles.position}>
                {result.position}
              </Text>
            )}
            <PlayerAvatar playerId={player.id} />
          </Row>
        }
        trailing={rating && <SignedNumber variant="statValue" value={shownDelta} />}
        onPress={() => router.navigate(`/league/${match.leagueId}/player/${player.id}`)}
      />
    );
  }

  return <Column>{sortByPosition(match.results).map(renderResult)}</Column>;
}

const styles = StyleSheet.create({ position: { minWidth: 20 } });
