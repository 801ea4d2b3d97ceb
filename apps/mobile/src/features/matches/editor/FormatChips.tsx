import { type MatchDraft, setFormat, setLowestScoreBest } from "@palmares/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/ui/Chip";
import { Row } from "@/ui/Layout";

import type { MatchEditor } from "./useMatchEditor";

interface FormatChipsProps {
  editor: MatchEditor;
  onSelectTeams(): void;
}

export function FormatChips({ editor, onSelectTeams }: FormatChipsProps): ReactElement {
  const { t } = useTranslation();
  const { game, format, isRated } = editor.draft;
  const isCooperative = format === "cooperative";

  function toggleFormat(selectedFormat: MatchDraft["format"]): void {
    const nextFormat = selectedFormat === format ? "individual" : selectedFormat;
    editor.updateDraft((draft) => setFormat(draft, nextFormat));
    if (nextFormat === "teams") onSelectTeams();
  }

  return (
    <Row gap={2} wrap>
      {[false, true].map((isLowestScoreBest) => (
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
      <Chip
        role="checkbox"
        label={t("matches.unrated")}
        isSelected={!isRated || isCooperative}
        isDisabled={isCooperative}
        onPress={() => editor.updateDraft((draft) => ({ ...draft, isRated: !draft.isRated }))}
      />
    </Row>
  );
}
