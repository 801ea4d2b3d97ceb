import {
  type ColumnMapping,
  convertCsvInSteps,
  type CsvTable,
  type ImportChoices,
  type ImportHistory,
  type ImportPlan,
  type ImportPreview,
  previewImport,
  proposeColumnMapping,
  suggestPlayers,
} from "@palmares/core/import-export";
import { type ReactElement, useState } from "react";

import { useServices } from "@/services/context";

import { ColumnsStep } from "./ColumnsStep";
import { getDeviceClock } from "./deviceClock";
import type { HistoryFile } from "./PickStep";
import { PlayersStep } from "./PlayersStep";
import { PreviewStep } from "./PreviewStep";
import { runBetweenPaints } from "./waitForPaint";
import { useCurrentLeague } from "../league-home/useCurrentLeague";
import { StepHeader } from "../navigation/StepHeader";
import { useDiscardGuard } from "../navigation/useDiscardGuard";

const STEPS = {
  csv: ["file", "columns", "preview", "players"],
  bgStats: ["file", "preview", "players"],
} as const;

type Step = (typeof STEPS.csv)[number];

interface ImportStepsProps {
  file: HistoryFile;
  fileName: string;
  onPickAgain(): void;
  onCancel(): void;
  onImport(plan: ImportPlan): void;
}

interface Draft {
  preview: ImportPreview;
  choices: ImportChoices;
}

/** From a file that has been read to the user's final choices. Nothing is saved here. */
export function ImportSteps({
  file,
  fileName,
  onPickAgain,
  onCancel,
  onImport,
}: ImportStepsProps): ReactElement {
  const { getTime } = useServices();
  const { records, currentPlayer } = useCurrentLeague();

  function createDraft(history: ImportHistory): Draft {
    const preview = previewImport(history, records, getDeviceClock(getTime()));
    const playerMapping = suggestPlayers(preview, records, currentPlayer?.id ?? null);
    return {
      preview,
      choices: { playerMapping, groupPlayers: null, shouldArchiveVisitors: false },
    };
  }

  const [step, setStep] = useState<Step>(STEPS[file.kind][1]);
  const [mapping, setMapping] = useState(() =>
    file.kind === "csv" ? proposeColumnMapping(file.table, records.games) : null,
  );
  const [draft, setDraft] = useState(() =>
    file.kind === "bgStats" ? createDraft(file.history) : null,
  );
  const [isEdited, setIsEdited] = useState(false);
  const [isConverting, setIsConverting] = useState(false);
  const { discardDialog } = useDiscardGuard(isEdited);

  async function showPreview(table: CsvTable, finalMapping: ColumnMapping): Promise<void> {
    if (!draft) {
      setIsConverting(true);
      setDraft(createDraft(await runBetweenPaints(convertCsvInSteps(table, finalMapping))));
      setIsConverting(false);
    }
    setStep("preview");
  }

  function editMapping(editedMapping: ColumnMapping): void {
    // The conversion under way would not reflect the edit.
    if (isConverting) return;
    setMapping(editedMapping);
    setDraft(null);
    setIsEdited(true);
  }

  function editDraft(editedDraft: Draft): void {
    setDraft(editedDraft);
    setIsEdited(true);
  }

  const header = (
    <StepHeader<Step>
      steps={STEPS[file.kind]}
      step={step}
      setStep={(previousStep) => (previousStep === "file" ? onPickAgain() : setStep(previousStep))}
      onCancel={onCancel}
    />
  );
  return (
    <>
      {step === "columns" && file.kind === "csv" && mapping && (
        <ColumnsStep
          header={header}
          fileName={fileName}
          table={file.table}
          mapping={mapping}
          onChange={editMapping}
          isConverting={isConverting}
          onContinue={() => void showPreview(file.table, mapping)}
        />
      )}
      {step === "preview" && draft && (
        <PreviewStep
          header={header}
          fileName={fileName}
          preview={draft.preview}
          onContinue={() => setStep("players")}
          onPickAgain={onPickAgain}
        />
      )}
      {step === "players" && draft && (
        <PlayersStep
          header={header}
          {...draft}
          onChange={(choices) => editDraft({ ...draft, choices })}
          onImport={onImport}
        />
      )}
      {discardDialog}
    </>
  );
}
