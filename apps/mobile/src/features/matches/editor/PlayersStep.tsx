import {
  addParticipant,
  getFrequentPlayers,
  getPlayerResults,
  MAX_PARTICIPANT_COUNT,
  MIN_PARTICIPANT_COUNT,
  normalizeName,
  removeParticipant,
} from "@palmares/core";
import UserPlus from "lucide-react-native/icons/user-plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useCurrentLeague } from "@/features/league-home/useCurrentLeague";
import { AddGuestSheet } from "@/features/members/AddGuestSheet";
import { PlayerAvatar } from "@/features/members/PlayerAvatar";
import { usePlayerDirectory } from "@/features/members/playerDirectory";
import { useServices } from "@/services/context";
import { Button } from "@/ui/Button";
import { ButtonRow } from "@/ui/ButtonRow";
import { CheckMark } from "@/ui/CheckMark";
import { Column } from "@/ui/Layout";
import { ListRow } from "@/ui/ListRow";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { TextField } from "@/ui/TextField";

import { StepHeading, type StepProps } from "./StepHeading";

const SEARCH_THRESHOLD = 14;
// A league can hold 2,000 players; the search field reaches the rest.
const MAX_SUGGESTION_COUNT = 30;

export function PlayersStep({ editor, header }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { replay } = useCurrentLeague();
  const getPlayer = usePlayerDirectory();
  const selectedIds = editor.draft.participants.map(({ playerId }) => playerId);
  // Rows keep their order while they are toggled; only a player from a search or a sheet moves up.
  const [pinnedIds, setPinnedIds] = useState(selectedIds);
  const [query, setQuery] = useState("");
  const [isAddingGuest, setIsAddingGuest] = useState(false);

  const resolvedPinnedIds = new Set(pinnedIds.map((id) => getPlayer(id).id));
  const otherIds = getFrequentPlayers(replay)
    .map(({ id }) => id)
    .filter((id) => !resolvedPinnedIds.has(id));
  const matchesQuery = (id: string): boolean =>
    normalizeName(getPlayer(id).name).includes(normalizeName(query));
  const visibleIds = [
    ...pinnedIds.filter(matchesQuery),
    ...otherIds.filter(matchesQuery).slice(0, MAX_SUGGESTION_COUNT),
  ];
  const isFull = selectedIds.length >= MAX_PARTICIPANT_COUNT;
  const hasTooFew = selectedIds.length < MIN_PARTICIPANT_COUNT;

  function selectAndPin(playerId: string): void {
    // The participant may be recorded under an id that was merged into `playerId`.
    const pinnedId = pinnedIds.find((id) => getPlayer(id).id === playerId);
    if (pinnedId === undefined) setPinnedIds([...pinnedIds, playerId]);
    editor.updateDraft((draft) => addParticipant(draft, pinnedId ?? playerId));
    setQuery("");
  }

  function togglePlayer(playerId: string): void {
    haptics.play("selection");
    if (selectedIds.includes(playerId))
      editor.updateDraft((draft) => removeParticipant(draft, playerId));
    else if (query !== "") selectAndPin(getPlayer(playerId).id);
    else editor.updateDraft((draft) => addParticipant(draft, playerId));
  }

  function describePlayer(playerId: string): string {
    const count = getPlayerResults(replay, playerId).length;
    const isGuest = replay.playersById.get(getPlayer(playerId).id)?.userId === null;
    const matchCount = t("common.matchCount", { count });
    return isGuest ? `${t("matches.editor.guest")} · ${matchCount}` : matchCount;
  }

  const footer = (
    <>
      {hasTooFew && <Notice message={t("matches.editor.tooFewPlayers")} />}
      {isFull && <Notice message={t("matches.editor.tooManyPlayers")} />}
      <ButtonRow>
        <Button
          variant="secondary"
          icon={UserPlus}
          label={t("matches.editor.addGuest")}
          isDisabled={isFull}
          onPress={() => setIsAddingGuest(true)}
        />
        <Button
          label={t("common.continue")}
          isDisabled={hasTooFew}
          onPress={() => editor.setStep("result")}
        />
      </ButtonRow>
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <StepHeading editor={editor} title={t("matches.editor.playersTitle")} />
      {pinnedIds.length + otherIds.length > SEARCH_THRESHOLD && (
        <TextField
          label={t("matches.editor.playerSearch")}
          hint={visibleIds.length === 0 ? t("matches.editor.noPlayerFound") : undefined}
          value={query}
          autoCorrect={false}
          onChangeText={setQuery}
        />
      )}
      <Column>
        {visibleIds.map((playerId) => {
          const isSelected = selectedIds.includes(playerId);
          return (
            <ListRow
              key={playerId}
              title={getPlayer(playerId).name}
              subtitle={describePlayer(playerId)}
              accessibilityLabel={getPlayer(playerId).name}
              leading={<PlayerAvatar playerId={playerId} />}
              trailing={<CheckMark isChecked={isSelected} />}
              isChecked={isSelected}
              isDisabled={isFull && !isSelected}
              onPress={() => togglePlayer(playerId)}
            />
          );
        })}
      </Column>
      <AddGuestSheet
        isOpen={isAddingGuest}
        onClose={() => setIsAddingGuest(false)}
        onSelect={selectAndPin}
      />
    </Screen>
  );
}
