import { getStandings } from "@palmares/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCurrentLeague } from "@/features/league-home/useCurrentLeague";
import { getLocalDay, useFormatter } from "@/i18n/format";
import { useStartOfToday } from "@/services/useStartOfToday";
import { Text } from "@/ui/Text";

import { CardFrame } from "./CardFrame";
import { CardPodium, CardRunnersUp } from "./CardRows";
import { ShareCardSheet, type ShareSheetProps } from "./ShareCardSheet";

interface StandingsCardProps {
  /** Shares the standings of this game alone. */
  gameId?: string | null;
}

export function StandingsShareSheet({
  gameId,
  ...sheetProps
}: ShareSheetProps & StandingsCardProps): ReactElement {
  const { t } = useTranslation();
  const { league } = useCurrentLeague().records;
  return (
    <ShareCardSheet title={t("shareCards.standings.title")} imageName={league.name} {...sheetProps}>
      <StandingsCard gameId={gameId} />
    </ShareCardSheet>
  );
}

function StandingsCard({ gameId }: StandingsCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatPercent } = useFormatter();
  const todayMs = useStartOfToday();
  const { replay, records, gamesById } = useCurrentLeague();
  const rows = getStandings(replay, { gameId }).flatMap(({ player, rank, rating, winRate }) => {
    if (rank === null) return [];
    const detail = t("shareCards.standings.winRate", { percent: formatPercent(winRate) });
    return { playerId: player.id, rank, value: String(rating), detail };
  });
  const day = formatDay(getLocalDay(new Date(todayMs)), "long", true);
  const game = gameId ? gamesById.get(gameId) : undefined;
  return (
    <CardFrame
      eyebrow={t("shareCards.standings.eyebrow")}
      title={records.league.name}
      subtitle={game ? `${game.name} · ${day}` : day}
    >
      {rows.length === 0 ? (
        <Text color="textMuted" align="center">
          {t("shareCards.standings.empty")}
        </Text>
      ) : (
        <CardPodium rows={rows} />
      )}
      <CardRunnersUp rows={rows} />
    </CardFrame>
  );
}
