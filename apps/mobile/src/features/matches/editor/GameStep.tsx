import type { GameFields } from "@palmares/api-schema";
import { setGame } from "@palmares/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { GameSearch } from "@/features/games/GameSearch";
import { useCurrentLeague } from "@/features/league-home/useCurrentLeague";
import { Button } from "@/ui/Button";
import { Screen } from "@/ui/Screen";

import { StepHeading, type StepProps } from "./StepHeading";

export function GameStep({ editor, header }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { replay, records } = useCurrentLeague();
  const { game } = editor.draft;

  function selectGame(selectedGame: GameFields): void {
    editor.updateDraft((draft) => setGame(draft, selectedGame, records.championships));
    editor.setStep("players");
  }

  const footer = game && (
    <Button
      label={t("matches.editor.keepGame", { name: game.name })}
      onPress={() => editor.setStep("players")}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <StepHeading editor={editor} title={t("matches.editor.gameTitle")} />
      <GameSearch replay={replay} onSelect={selectGame} />
    </Screen>
  );
}
