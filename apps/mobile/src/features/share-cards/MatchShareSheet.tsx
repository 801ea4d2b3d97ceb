import { getMatchDay, type MatchOutcome } from "@palmares/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCurrentLeague } from "@/features/league-home/useCurrentLeague";
import { type GameLabel, getWinners, useMatchText } from "@/features/matches/useMatchText";
import { PlayerAvatar } from "@/features/members/PlayerAvatar";
import { useFormatter } from "@/i18n/format";
import { GameTile } from "@/ui/GameTile";
import { Laurel } from "@/ui/Laurel";
import { Column } from "@/ui/Layout";
import { SignedNumber } from "@/ui/SignedNumber";
import { Text } from "@/ui/Text";

import { CardFrame } from "./CardFrame";
import { CardRows } from "./CardRows";
import { ShareCardSheet, type ShareSheetProps } from "./ShareCardSheet";

export function MatchShareSheet({
  matchId,
  ...sheetProps
}: ShareSheetProps & { matchId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { replay } = useCurrentLeague();
  const { getGameLabel } = useMatchText();
  const outcome = replay.outcomesByMatchId.get(matchId);
  if (!outcome) return null;
  const game = getGameLabel(replay.gamesById.get(outcome.match.gameId));
  return (
    <ShareCardSheet
      title={t("shareCards.match.title")}
      imageName={`${getMatchDay(outcome.match)} ${game.name}`}
      {...sheetProps}
    >
      <MatchCard outcome={outcome} game={game} />
    </ShareCardSheet>
  );
}

interface MatchCardProps {
  outcome: MatchOutcome;
  game: GameLabel;
}

function MatchCard({ outcome: { match, isRated, results }, game }: MatchCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const { league } = useCurrentLeague().records;
  const { describeOutcome, formatScore } = useMatchText();
  const isCooperative = match.format === "cooperative";
  const winners = getWinners(match);
  const soleWinnerId = winners.length === 1 ? winners[0]?.playerId : undefined;
  const day = formatDay(getMatchDay(match), "long", true);

  const rows = [...results]
    .sort((first, second) => first.position - second.position)
    .map(({ playerId, position, score, ratingBefore, ratingAfter }) => ({
      playerId,
      rank: isCooperative ? null : position,
      detail: score === null ? undefined : formatScore(score),
      value: isRated ? (
        <SignedNumber variant="smallValue" value={ratingAfter - ratingBefore} />
      ) : undefined,
    }));

  return (
    <CardFrame
      eyebrow={league.name}
      title={game.name}
      subtitle={isRated || isCooperative ? day : `${day} · ${t("matches.unrated")}`}
    >
      <Column gap={1} align="center">
        <Laurel size={116} color={winners.length > 0 ? "accent" : "textMuted"}>
          {soleWinnerId ? (
            <PlayerAvatar playerId={soleWinnerId} size={65} />
          ) : (
            <GameTile game={game} size={52} />
          )}
        </Laurel>
        <Text variant="sheetTitle" align="center">
          {describeOutcome(match, "wins")}
        </Text>
      </Column>
      <CardRows rows={rows} />
    </CardFrame>
  );
}
