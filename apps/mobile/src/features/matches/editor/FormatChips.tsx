import { type MatchDraft, setFormat, setLowestScoreBest } from "@palmares/core";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/ui/Chip";
import { ConfirmDialog } from "@/ui/ConfirmDialog";
import { Row } from "@/ui/Layout";
import { runAfterSheetCloses } from "@/ui/Sheet";

import type { MatchEditor } from "./useMatchEditor";

interface FormatChipsProps {
  editor: MatchEditor;
  onSelectTeams(): void;
}

export function FormatChips({ editor, onSelectTeams }: FormatChipsProps): ReactElement {
  const { t } = useTranslation();
  const [pendingFormat, setPendingFormat] = useState<MatchDraft["format"] | null>(null);
  const { game, format, isRated, participants } = editor.draft;
  const isCooperative = format === "cooperative";

  function changeFormat(nextFormat: MatchDraft["format"]): void {
    editor.updateDraft((draft) => setFormat(draft, nextFormat));
    if (nextFormat === "teams") onSelectTeams();
  }

  function toggleFormat(selectedFormat: MatchDraft["format"]): void {
    const nextFormat = selectedFormat === format ? "individual" : selectedFormat;
    if (participants.some(({ scoreText }) => scoreText !== "")) setPendingFormat(nextFormat);
    else changeFormat(nextFormat);
  }

  function confirmFormat(): void {
    setPendingFormat(null);
    if (pendingFormat !== null) runAfterSheetCloses(() => changeFormat(pendingFormat));
  }

  return (
    <Row gap={2} wrap>
      {!isCooperative &&
        [false, true].map((isLowestScoreBest) => (
          <Chip
            key={String(isLowestScoreBest)}
            role="radio"
            label={t(`matches.editor.${isLowestScoreBest ? "lowestWins" : "highestWins"}`)}
            isSelected={game?.isLowestScoreBest === isLowestScoreBest}
            onPress={() =>
              editor.updateDraft((draft) => setLowestScoreBest(draft, isLowestScoreBest))
            }
          />
        ))}
      {(["teams", "cooperative"] as const).map((option) => (
        <Chip
          key={option}
          role="checkbox"
          label={t(`matches.editor.${option}`)}
          isSelected={format === option}
          onPress={() => toggleFormat(option)}
        />
      ))}
      {!isCooperative && (
        <Chip
          role="checkbox"
          label={t("matches.unrated")}
          isSelected={!isRated}
          onPress={() => editor.updateDraft((draft) => ({ ...draft, isRated: !draft.isRated }))}
        />
      )}
      <ConfirmDialog
        isOpen={pendingFormat !== null}
        title={t("matches.editor.clearScoresTitle")}
        message={t("matches.editor.clearScoresMessage")}
        confirmLabel={t("matches.editor.clearScores")}
        isDestructive
        onConfirm={confirmFormat}
        onCancel={() => setPendingFormat(null)}
      />
    </Row>
  );
}
