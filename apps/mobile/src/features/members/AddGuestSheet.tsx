import { MAX_PLAYERS_PER_LEAGUE, normalizeName } from "@palmares/core";
import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useServices } from "@/services/context";
import { Button } from "@/ui/Button";
import { FormTextField } from "@/ui/FormTextField";
import { Notice } from "@/ui/Notice";
import { Sheet } from "@/ui/Sheet";

import { usePlayerDirectory } from "./playerDirectory";
import { useNameForm } from "./useNameForm";
import { useCurrentLeague } from "../league-home/useCurrentLeague";
import { useSaveLeagueChanges } from "../league-home/useSaveLeagueChanges";
import { useSubmitOnce } from "../navigation/useSubmitOnce";

interface AddGuestSheetProps {
  isOpen: boolean;
  onClose(): void;
  /** Receives the new guest, or the existing player of that name if the user chose them. */
  onSelect?(playerId: string): void;
}

export function AddGuestSheet({ isOpen, ...props }: AddGuestSheetProps): ReactElement | null {
  return isOpen ? <AddGuestForm {...props} /> : null;
}

function AddGuestForm({ onClose, onSelect }: Omit<AddGuestSheetProps, "isOpen">): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { players } = useCurrentLeague().records;
  const getPlayer = usePlayerDirectory();
  const saveChanges = useSaveLeagueChanges();
  const [guestId] = useState(() => services.createId());
  const { control, handleSubmit, setError } = useNameForm();
  const nameKey = normalizeName(useWatch({ control, name: "name" }));
  const duplicate = players.find(
    (player) =>
      player.id !== guestId && !player.isFormerMember && normalizeName(player.name) === nameKey,
  );

  function selectPlayer(playerId: string): void {
    onSelect?.(playerId);
    onClose();
  }

  const addGuest = useSubmitOnce(({ name }: { name: string }) => {
    if (players.length >= MAX_PLAYERS_PER_LEAGUE) {
      setError("name", { message: t("errors.player_limit") });
      return false;
    }
    const record = { id: guestId, name, createdAt: new Date(services.getTime()).toISOString() };
    const isSaved = saveChanges([{ type: "player.save", record }]);
    if (isSaved) selectPlayer(guestId);
    return isSaved;
  });
  const submitGuest = handleSubmit(addGuest);

  const footer = duplicate ? (
    <>
      <Button
        label={t("members.add.useExisting")}
        onPress={() => selectPlayer(getPlayer(duplicate.id).id)}
      />
      <Button variant="secondary" label={t("members.add.addAnother")} onPress={submitGuest} />
    </>
  ) : (
    <Button label={t("members.add.submit")} onPress={submitGuest} />
  );

  return (
    <Sheet isOpen title={t("members.add.action")} onClose={onClose} footer={footer}>
      <FormTextField
        control={control}
        name="name"
        label={t("members.name.label")}
        hint={duplicate ? undefined : t("members.guestHint")}
        autoFocus
        autoCapitalize="words"
        onSubmitEditing={duplicate ? undefined : () => submitGuest()}
      />
      {duplicate && <Notice message={t("members.add.duplicate", { name: duplicate.name })} />}
    </Sheet>
  );
}
