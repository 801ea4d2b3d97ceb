import type { Match } from "@palmares/api-schema";
import { useRouter } from "expo-router";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PlayerAvatarStack } from "@/features/members/PlayerAvatarStack";
import type { SyncState } from "@/sync";
import { GameTile } from "@/ui/GameTile";
import { ListRow } from "@/ui/ListRow";

import { SyncMarker } from "./SyncMarker";
import { useIsCompact } from "./useIsCompact";
import { type GameLabel, getWinners, sortByPosition, useMatchText } from "./useMatchText";

interface MatchRowProps {
  match: Match;
  game: GameLabel | undefined;
  /** Replaces the line that names the winner. */
  subtitle?: string;
  syncState?: SyncState;
}

/** The row of any list of matches. It opens the match. */
export const MatchRow = memo(function MatchRow({
  match,
  game,
  subtitle,
  syncState,
}: MatchRowProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { describeOutcome, formatScore, getGameLabel } = useMatchText();
  const isCompact = useIsCompact();
  const gameLabel = getGameLabel(game);
  const winningScores = new Set(getWinners(match).map((result) => result.score));
  const [score = null] = winningScores.size === 1 ? winningScores : [];
  const summary = [
    describeOutcome(match, "won"),
    score !== null && formatScore(score),
    !match.isRated && match.format !== "cooperative" && t("matches.unrated"),
  ];
  const playerIds = sortByPosition(match.results).map((result) => result.playerId);
  return (
    <ListRow
      title={gameLabel.name}
      subtitle={subtitle ?? summary.filter(Boolean).join(" · ")}
      leading={<GameTile game={gameLabel} />}
      trailing={!isCompact && <PlayerAvatarStack playerIds={playerIds} />}
      onPress={() => router.navigate(`/league/${match.leagueId}/match/${match.id}`)}
    >
      <SyncMarker syncState={syncState} />
    </ListRow>
  );
});
