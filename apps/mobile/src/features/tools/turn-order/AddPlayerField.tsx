import { MAX_PARTICIPANT_COUNT } from "@palmares/core";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useNameForm } from "@/features/members/useNameForm";
import { useServices } from "@/services/context";
import { FormTextField } from "@/ui/FormTextField";
import { IconButton } from "@/ui/IconButton";

import { getUnusedColor, hasSameName } from "../tablePlayers";
import { useTablePlayers } from "./useTablePlayers";

export function AddPlayerField(): ReactElement {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { players, isFull, setPlayers } = useTablePlayers();
  const { control, handleSubmit, reset, setError } = useNameForm();

  const addPlayer = handleSubmit(({ name }) => {
    if (isFull) {
      setError("name", { message: t("tools.players.errors.full", { max: MAX_PARTICIPANT_COUNT }) });
    } else if (players.some((player) => hasSameName(player, { name }))) {
      setError("name", { message: t("tools.players.errors.duplicate") });
    } else {
      setPlayers([...players, { id: createId(), name, color: getUnusedColor(players) }]);
      reset();
    }
  });

  return (
    <FormTextField
      control={control}
      name="name"
      label={t("members.name.label")}
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="next"
      // The keyboard stays open for the next name.
      submitBehavior="submit"
      onSubmitEditing={() => addPlayer()}
      accessory={<IconButton icon={Plus} label={t("tools.players.add")} onPress={addPlayer} />}
    />
  );
}
