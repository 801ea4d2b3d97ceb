import { MAX_DURATION_MIN } from "@palmares/core";
import { useRouter } from "expo-router";
import Shield from "lucide-react-native/icons/shield";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useReportedWrite } from "@/features/navigation/useReportedWrite";
import { useFormatter } from "@/i18n/format";
import { useServices } from "@/services/context";
import { type LeagueView, useLeagues, useSaveChanges } from "@/sync";
import { Button } from "@/ui/Button";
import { MenuSheet } from "@/ui/MenuSheet";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";

import { findLeaguePlayer } from "../tablePlayers";
import type { TablePlayer } from "../toolsState";

interface LogMatchButtonProps {
  players: readonly TablePlayer[];
  durationMs: number;
}

/** Opens Log match with the timer's players and duration. Absent when no league can take a match. */
export function LogMatchButton({ players, durationMs }: LogMatchButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatList } = useFormatter();
  const router = useRouter();
  const { createId, getTime } = useServices();
  const saveChanges = useSaveChanges();
  const tryWrite = useReportedWrite();
  const leagues = useLeagues().filter((league) => league.readOnlyReason === null);
  const [isSelectingLeague, setIsSelectingLeague] = useState(false);
  const [leagueForGuests, setLeagueForGuests] = useState<LeagueView | null>(null);
  if (leagues.length === 0) return null;

  function getUnknownNames(league: LeagueView): string[] {
    return players.filter((player) => !findLeaguePlayer(league, player)).map(({ name }) => name);
  }

  function openLogMatch(league: LeagueView, guestIds: string[] = []): void {
    const knownIds = players.flatMap((player) => findLeaguePlayer(league, player)?.id ?? []);
    const playerIds = [...new Set([...knownIds, ...guestIds])].join(",");
    const durationMin = Math.min(Math.max(1, Math.round(durationMs / 60_000)), MAX_DURATION_MIN);
    setLeagueForGuests(null);
    router.navigate({
      pathname: "/league/[leagueId]/log",
      params: { leagueId: league.records.league.id, durationMin, ...(playerIds && { playerIds }) },
    });
  }

  function addGuests(league: LeagueView): void {
    const createdAt = new Date(getTime()).toISOString();
    const guests = getUnknownNames(league).map((name) => ({ id: createId(), name, createdAt }));
    const changes = guests.map((record) => ({ type: "player.save" as const, record }));
    if (tryWrite(() => saveChanges(league.records.league.id, changes))) {
      openLogMatch(
        league,
        guests.map(({ id }) => id),
      );
    }
  }

  function selectLeague(league: LeagueView): void {
    if (getUnknownNames(league).length > 0) setLeagueForGuests(league);
    else openLogMatch(league);
  }

  function inferLeague(): void {
    const sourceLeagues = leagues.filter((league) =>
      players.some(({ id }) => league.playersById.has(id)),
    );
    const [league, otherLeague] = sourceLeagues.length > 0 ? sourceLeagues : leagues;
    if (league && !otherLeague) selectLeague(league);
    else setIsSelectingLeague(true);
  }

  const unknownNames = leagueForGuests ? getUnknownNames(leagueForGuests) : [];
  return (
    <>
      <Button variant="secondary" label={t("common.logMatch")} onPress={inferLeague} />
      <MenuSheet
        title={t("tools.timer.log.selectLeague")}
        isOpen={isSelectingLeague}
        onClose={() => setIsSelectingLeague(false)}
        items={leagues.map((league) => ({
          label: league.records.league.name,
          icon: Shield,
          onPress: () => selectLeague(league),
        }))}
      />
      {leagueForGuests && (
        <Sheet
          title={t("tools.timer.log.guestsTitle", { count: unknownNames.length })}
          isOpen
          onClose={() => setLeagueForGuests(null)}
          footer={
            <>
              <Button
                label={t("tools.timer.log.addGuests")}
                onPress={() => addGuests(leagueForGuests)}
              />
              <Button
                variant="secondary"
                label={t("tools.timer.log.skipGuests")}
                onPress={() => openLogMatch(leagueForGuests)}
              />
            </>
          }
        >
          <Text color="textMuted">
            {t("tools.timer.log.guestsMessage", {
              count: unknownNames.length,
              names: formatList(unknownNames),
              league: leagueForGuests.records.league.name,
            })}
          </Text>
        </Sheet>
      )}
    </>
  );
}
