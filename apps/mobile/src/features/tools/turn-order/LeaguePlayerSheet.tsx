import type { Player } from "@palmares/api-schema";
import {
  compareStrings,
  isSelectablePlayer,
  MAX_PARTICIPANT_COUNT,
  normalizeName,
} from "@palmares/core";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { PlayerAvatar } from "@/features/members/PlayerAvatar";
import { PlayerDirectoryProvider, usePlayerDirectory } from "@/features/members/playerDirectory";
import { type LeagueView, useLeagues } from "@/sync";
import { Button } from "@/ui/Button";
import { CheckMark } from "@/ui/CheckMark";
import { ListRow } from "@/ui/ListRow";
import { Notice } from "@/ui/Notice";
import { Select } from "@/ui/Select";
import { Sheet } from "@/ui/Sheet";

import { findLeaguePlayer } from "../tablePlayers";
import { useTablePlayers } from "./useTablePlayers";

function getSelectablePlayers(league: LeagueView): Player[] {
  return league.records.players
    .filter(isSelectablePlayer)
    .sort((first, second) => compareStrings(normalizeName(first.name), normalizeName(second.name)));
}

export function LeaguePlayerSheet({ onClose }: { onClose(): void }): ReactElement | null {
  const { t } = useTranslation();
  const leagues = useLeagues();
  const { isFull } = useTablePlayers();
  const [leagueId, setLeagueId] = useState<string>();
  const league = leagues.find(({ records }) => records.league.id === leagueId) ?? leagues[0];
  if (!league) return null;

  return (
    <Sheet
      title={t("tools.players.pickFromLeague")}
      isOpen
      isScrollable={false}
      onClose={onClose}
      footer={<Button label={t("common.done")} onPress={onClose} />}
    >
      <Select
        label={t("tools.players.league")}
        options={leagues.map(({ records }) => ({
          value: records.league.id,
          label: records.league.name,
        }))}
        value={league.records.league.id}
        onChange={setLeagueId}
      />
      <PlayerDirectoryProvider players={league.records.players}>
        <FlashList
          data={getSelectablePlayers(league)}
          keyExtractor={(player) => player.id}
          renderItem={({ item }) => <LeaguePlayerRow league={league} playerId={item.id} />}
        />
      </PlayerDirectoryProvider>
      {isFull && (
        <Notice message={t("tools.players.errors.full", { max: MAX_PARTICIPANT_COUNT })} />
      )}
    </Sheet>
  );
}

function LeaguePlayerRow({
  league,
  playerId,
}: {
  league: LeagueView;
  playerId: string;
}): ReactElement {
  const { id, name, color } = usePlayerDirectory()(playerId);
  const { players, isFull, setPlayers } = useTablePlayers();
  const otherPlayers = players.filter((player) => findLeaguePlayer(league, player)?.id !== id);
  const isChecked = otherPlayers.length < players.length;
  return (
    <ListRow
      title={name}
      accessibilityLabel={name}
      leading={<PlayerAvatar playerId={id} />}
      trailing={<CheckMark isChecked={isChecked} />}
      isChecked={isChecked}
      isDisabled={isFull && !isChecked}
      onPress={() => setPlayers(isChecked ? otherPlayers : [...players, { id, name, color }])}
    />
  );
}
