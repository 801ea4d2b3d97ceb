import {
  areScoresComplete,
  getSides,
  type MatchDraft,
  type Side,
  toggleRank,
  toggleTie,
} from "@palmares/core";
import Users from "lucide-react-native/icons/users";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { usePhotoPicker } from "@/features/photos/usePhotoPicker";
import { useServices } from "@/services/context";
import { Button } from "@/ui/Button";
import { Column } from "@/ui/Layout";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";

import { getTeamLetter, useMatchText } from "../useMatchText";
import { CooperativeResult } from "./CooperativeResult";
import { FormatChips } from "./FormatChips";
import { OptionalDetails } from "./OptionalDetails";
import { SideRow } from "./SideRow";
import { StepHeading, type StepProps } from "./StepHeading";
import { TeamsSheet } from "./TeamsSheet";
import { useSaveMatch } from "./useSaveMatch";
import { useScoreEntry } from "./useScoreEntry";

type HintName = "cooperativeHint" | "tieHint" | "scoreHint" | "teamTapHint" | "tapHint";

function getHintName(format: MatchDraft["format"], sides: Side[]): HintName {
  if (format === "cooperative") return "cooperativeHint";
  if (areScoresComplete(sides)) return sides.some((side) => side.isTied) ? "tieHint" : "scoreHint";
  return format === "teams" ? "teamTapHint" : "tapHint";
}

export function ResultStep({
  editor,
  header,
  onSaved,
}: StepProps & { onSaved(): void }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { formatPlayerNames } = useMatchText();
  const { format } = editor.draft;
  const sides = getSides(editor.draft);
  if (format === "teams") sides.sort((first, second) => first.teamIndex - second.teamIndex);
  const { renderScoreInput, scoreToolbar, closeScoreEntry } = useScoreEntry(editor, sides);
  const { requestSave, error, duplicateDialog } = useSaveMatch(editor, onSaved);
  const photoPicker = usePhotoPicker(editor.photos.length, editor.addPhotos);
  const [isChoosingTeams, setIsChoosingTeams] = useState(false);

  function changeRanking(toggle: typeof toggleRank, side: Side): void {
    haptics.play("selection");
    closeScoreEntry();
    editor.updateDraft((draft) => toggle(draft, side.id));
  }

  function renderSide(side: Side): ReactElement {
    const names = formatPlayerNames(side.playerIds);
    const isTeam = format === "teams";
    const name = isTeam
      ? t("matches.editor.team", { letter: getTeamLetter(side.teamIndex) })
      : names;
    const scoreInput = renderScoreInput(side, name);
    if (format === "cooperative") {
      return (
        <CooperativeResult key={side.id} editor={editor} names={names} scoreInput={scoreInput} />
      );
    }
    return (
      <SideRow
        key={side.id}
        side={side}
        sides={sides}
        name={name}
        description={isTeam ? names : undefined}
        scoreInput={scoreInput}
        onToggleRank={() => changeRanking(toggleRank, side)}
        onToggleTie={() => changeRanking(toggleTie, side)}
      />
    );
  }

  const footer = (
    <>
      {error !== null && <Notice tone="error" message={error} />}
      {scoreToolbar}
      <Button
        label={t("matches.editor.save")}
        isLoading={photoPicker.isPicking}
        onPress={requestSave}
      />
    </>
  );
  const title = t(
    `matches.editor.${format === "cooperative" ? "cooperativeTitle" : "resultTitle"}`,
  );
  return (
    <Screen header={header} footer={footer}>
      <Column gap={3}>
        <StepHeading editor={editor} title={title} />
        <FormatChips editor={editor} onSelectTeams={() => setIsChoosingTeams(true)} />
        <Column gap={2}>
          <Text variant="caption" color="textMuted" aria-live="polite">
            {t(`matches.editor.${getHintName(format, sides)}`)}
          </Text>
          {sides.map(renderSide)}
          {format === "teams" && (
            <Button
              variant="link"
              icon={Users}
              label={t("matches.editor.chooseTeams")}
              onPress={() => setIsChoosingTeams(true)}
            />
          )}
        </Column>
      </Column>
      <OptionalDetails editor={editor} photoPicker={photoPicker} onOpenSheet={closeScoreEntry} />
      {isChoosingTeams && <TeamsSheet editor={editor} onClose={() => setIsChoosingTeams(false)} />}
      {duplicateDialog}
    </Screen>
  );
}
