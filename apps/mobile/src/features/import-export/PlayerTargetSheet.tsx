import { canReceiveResults, normalizeName } from "@palmares/core";
import {
  getSourcePlayerId,
  type PlayerMapping,
  type SourcePlayer,
} from "@palmares/core/import-export";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { CheckMark } from "@/ui/CheckMark";
import { Column } from "@/ui/Layout";
import { ListRow } from "@/ui/ListRow";
import { Sheet } from "@/ui/Sheet";
import { TextField } from "@/ui/TextField";

import { TargetAvatar } from "./TargetAvatar";
import { useCurrentLeague } from "../league-home/useCurrentLeague";
import { useSortedPlayers } from "../members/useSortedPlayers";

const SEARCH_THRESHOLD = 10;

interface PlayerTargetSheetProps {
  player: SourcePlayer;
  mapping: PlayerMapping;
  onSelect(playerId: string): void;
  onClose(): void;
}

interface Target {
  id: string;
  name: string;
  description?: string;
}

/** A new guest, then the league's players, then the new guests that the file's other names make. */
function useTargets(player: SourcePlayer, mapping: PlayerMapping): Target[] {
  const { t } = useTranslation();
  const { records, playersById } = useCurrentLeague();
  const leagueTargets = useSortedPlayers()
    .filter(canReceiveResults)
    .map(({ id, name, userId }) => ({
      id,
      name,
      description: t(userId ? "importExport.players.member" : "importExport.players.guest"),
    }));
  const ownId = getSourcePlayerId(records.league.id, player);
  const fileTargets = [...mapping]
    .filter(([, id]) => id !== ownId && !playersById.has(id))
    .filter(([source, id]) => id === getSourcePlayerId(records.league.id, source))
    .map(([{ name }, id]) => ({ id, name, description: t("importExport.players.inFile") }));
  // An earlier import may have made this player's guest already.
  const newGuest = playersById.has(ownId)
    ? []
    : [{ id: ownId, name: t("importExport.players.newGuest") }];
  return [...newGuest, ...leagueTargets, ...fileTargets];
}

export function PlayerTargetSheet({
  player,
  mapping,
  onSelect,
  onClose,
}: PlayerTargetSheetProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const targets = useTargets(player, mapping);
  const selectedId = mapping.get(player);
  return (
    <Sheet
      title={t("importExport.players.sheetTitle", { name: player.name })}
      isOpen
      onClose={onClose}
      isScrollable={false}
    >
      {targets.length > SEARCH_THRESHOLD && (
        <TextField
          label={t("common.search")}
          value={query}
          autoCorrect={false}
          onChangeText={setQuery}
        />
      )}
      <Column fill>
        <FlashList
          data={targets.filter(({ name }) => normalizeName(name).includes(normalizeName(query)))}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          renderItem={({ item: { id, name, description } }) => (
            <ListRow
              title={name}
              subtitle={description}
              accessibilityLabel={description ? `${name}, ${description}` : name}
              leading={<TargetAvatar playerId={id} />}
              trailing={<CheckMark isChecked={id === selectedId} />}
              isChecked={id === selectedId}
              onPress={() => onSelect(id)}
            />
          )}
        />
      </Column>
    </Sheet>
  );
}
