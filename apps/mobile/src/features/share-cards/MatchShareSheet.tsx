import { getMatchDay, type MatchOutcome } from "@palmares/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCurrentLeague } from "@/features/league-home/useCurrentLeague";
import { PlayerAvatar } from "@/features/members/PlayerAvatar";
import { usePlayerDirectory } from "@/features/members/playerDirectory";
import { useFormatter } from "@/i18n/format";
import { GameTile } from "@/ui/GameTile";
import { Laurel } from "@/ui/Laurel";
import { Column } from "@/ui/Layout";
import { SignedNumber } from "@/ui/SignedNumber";
import { Text } from "@/ui/Text";

import { CardFrame } from "./CardFrame";
import { CardRows } from "./CardRows";
import { ShareCardSheet, type ShareSheetProps } from "./ShareCardSheet";

const MAX_NAMED_WINNER_COUNT = 3;

export function MatchShareSheet({
  matchId,
  ...sheetProps
}: ShareSheetProps & { matchId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { replay } = useCurrentLeague();
  const outcome = replay.outcomesByMatchId.get(matchId);
  if (!outcome) return null;
  const game = replay.gamesById.get(outcome.match.gameId) ?? { name: "", thumbnailUrl: null };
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
  game: { name: string; thumbnailUrl: string | null };
}

function MatchCard({ outcome: { match, isRated, results }, game }: MatchCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatList, formatNumber } = useFormatter();
  const { league } = useCurrentLeague().records;
  const getPlayer = usePlayerDirectory();
  const isCooperative = match.format === "cooperative";
  const winnerIds = results.filter(({ position }) => position === 1).map((row) => row.playerId);
  const soleWinnerId = winnerIds.length === 1 ? winnerIds[0] : undefined;
  const day = formatDay(getMatchDay(match), "long", true);

  function getHeadline(): string {
    const count = winnerIds.length;
    if (isCooperative) {
      return t(`shareCards.match.${match.isCooperativeWin ? "cooperativeWin" : "cooperativeLoss"}`);
    }
    if (count === results.length) return t("shareCards.match.draw");
    if (count > MAX_NAMED_WINNER_COUNT) return t("shareCards.match.manyWinners", { count });
    const names = formatList(winnerIds.map((playerId) => getPlayer(playerId).name));
    return t("shareCards.match.winners", { count, names });
  }

  const rows = [...results]
    .sort((first, second) => first.position - second.position)
    .map(({ playerId, position, score, ratingBefore, ratingAfter }) => ({
      playerId,
      rank: isCooperative ? null : position,
      detail:
        score === null ? undefined : t("shareCards.match.score", { score: formatNumber(score) }),
      value: isRated ? (
        <SignedNumber variant="smallValue" value={ratingAfter - ratingBefore} />
      ) : undefined,
    }));

  return (
    <CardFrame
      eyebrow={league.name}
      title={game.name}
      subtitle={isRated || isCooperative ? day : `${day} · ${t("shareCards.match.unrated")}`}
    >
      <Column gap={1} align="center">
        <Laurel size={116}>
          {soleWinnerId ? (
            <PlayerAvatar playerId={soleWinnerId} size={65} />
          ) : (
            <GameTile game={game} size={52} />
          )}
        </Laurel>
        <Text variant="sheetTitle" align="center">
          {getHeadline()}
        </Text>
      </Column>
      <CardRows rows={rows} />
    </CardFrame>
  );
}
