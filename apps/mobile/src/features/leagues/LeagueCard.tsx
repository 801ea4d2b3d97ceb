import type { Match } from "@palmares/api-schema";
import { getMatchDay, getStandings, isActiveMember, type Standing } from "@palmares/core";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatRoman, getLocalDay, useFormatter } from "@/i18n/format";
import { useStartOfToday } from "@/services/useStartOfToday";
import type { LeagueView } from "@/sync";
import { Card } from "@/ui/Card";
import { Divider } from "@/ui/Divider";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

import { PlayerAvatar } from "../members/PlayerAvatar";
import { usePlayerDirectory } from "../members/playerDirectory";

const AVATAR_COUNT = 4;

function useLastPlayedText(lastMatch: Match | undefined): string {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const todayMs = useStartOfToday();
  if (!lastMatch) return t("leagues.card.neverPlayed");
  const day = getMatchDay(lastMatch);
  if (day === getLocalDay(new Date(todayMs))) return t("leagues.card.playedToday");
  if (day === getLocalDay(new Date(todayMs - 1))) return t("leagues.card.playedYesterday");
  return t("leagues.card.playedOn", { day: formatDay(day, "short") });
}

function useLeaderText(standings: readonly Standing[]): string | null {
  const { t } = useTranslation();
  const getPlayer = usePlayerDirectory();
  const [first, second] = standings.filter((standing) => standing.rank !== null);
  if (!first) return null;
  const { name } = getPlayer(first.player.id);
  if (!second) return t("leagues.card.leads", { name });
  const gap = first.rating - second.rating;
  return gap === 0 ? t("leagues.card.level") : t("leagues.card.leadsBy", { name, gap });
}

export function LeagueCard({
  league,
  isFramed,
}: {
  league: LeagueView;
  isFramed: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { formatOrdinal } = useFormatter();
  const router = useRouter();
  const { records, replay, currentPlayer, readOnlyReason } = league;
  const standings = getStandings(replay);
  const ownStanding = standings.find(({ player }) => player.id === currentPlayer?.id);
  const memberCount = records.players.filter(isActiveMember).length;
  const lastPlayedText = useLastPlayedText(replay.outcomes.at(-1)?.match);
  const leaderText = useLeaderText(standings);

  return (
    <Touchable onPress={() => router.navigate(`/league/${records.league.id}/standings`)}>
      <Card isFramed={isFramed}>
        <Row gap={3}>
          <Column fill>
            <Text variant="sheetTitle">{records.league.name}</Text>
            <Text variant="caption" color="textMuted">
              {t("leagues.card.memberCount", { count: memberCount })} · {lastPlayedText}
            </Text>
          </Column>
          {ownStanding?.rank != null && (
            <Column
              accessible
              aria-label={t("leagues.card.yourRank", {
                position: formatOrdinal(ownStanding.rank),
                rating: ownStanding.rating,
              })}
              gap={1}
              align="center"
            >
              <Text variant="statValue" color="accentText">
                {formatRoman(ownStanding.rank)}
              </Text>
              <Text variant="caption" color="textMuted">
                {ownStanding.rating}
              </Text>
            </Column>
          )}
        </Row>
        <Divider />
        <Row gap={3} justify="space-between">
          <Row gap={1}>
            {standings.slice(0, AVATAR_COUNT).map(({ player }) => (
              <PlayerAvatar key={player.id} playerId={player.id} size={26} />
            ))}
          </Row>
          <Text variant="caption" color="textMuted" align="right">
            {readOnlyReason ? t("leagues.card.readOnly") : leaderText}
          </Text>
        </Row>
      </Card>
    </Touchable>
  );
}
