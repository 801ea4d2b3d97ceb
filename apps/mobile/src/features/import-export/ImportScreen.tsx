import {
  createImportChanges,
  createUndoChanges,
  type EarlierImport,
  type ImportPlan,
} from "@palmares/core/import-export";
import { useRouter } from "expo-router";
import Check from "lucide-react-native/icons/check";
import Lock from "lucide-react-native/icons/lock";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/services/context";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";
import { useToast } from "@/ui/Toast";

import { ImportSteps } from "./ImportSteps";
import { type HistoryFile, PickStep } from "./PickStep";
import { ProgressScreen } from "./ProgressScreen";
import { useBatchedSave } from "./useBatchedSave";
import { LeagueTopBar } from "../league-home/LeagueTopBar";
import { useCurrentLeague } from "../league-home/useCurrentLeague";
import { useGoBack } from "../navigation/useGoBack";

function ImportUnavailable({ reason }: { reason: "ownerOnly" | "readOnly" }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<LeagueTopBar />}>
      <EmptyState
        icon={Lock}
        title={t(`importExport.pick.${reason}Title`)}
        message={t(`importExport.pick.${reason}Message`)}
      />
    </Screen>
  );
}

function ImportDone({
  leagueId,
  matchCount,
}: {
  leagueId: string;
  matchCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const showStandings = () => router.dismissTo(`/league/${leagueId}/standings`);
  return (
    <Screen footer={<Button label={t("importExport.done.action")} onPress={showStandings} />}>
      <EmptyState
        icon={Check}
        title={t("importExport.done.title", { count: matchCount })}
        message={t("importExport.done.message")}
      />
    </Screen>
  );
}

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { getTime, createId, haptics } = useServices();
  const { records, isOwner, readOnlyReason } = useCurrentLeague();
  const leagueId = records.league.id;
  const goBack = useGoBack(`/league/${leagueId}/matches`);
  const showToast = useToast();
  const { progress, startSave } = useBatchedSave();
  const [picked, setPicked] = useState<{ file: HistoryFile; fileName: string } | null>(null);
  const [importedCount, setImportedCount] = useState<number | null>(null);

  function importPlays(plan: ImportPlan): void {
    const matchCount = plan.plays.length;
    const changes = createImportChanges(plan, records, { nowMs: getTime(), createId });
    const onSaved = () => {
      haptics.play("success");
      setImportedCount(matchCount);
    };
    startSave({ leagueId, changes, matchCount, onSaved });
  }

  function undoImport({ importId, matchCount }: EarlierImport): void {
    const changes = createUndoChanges(records, importId);
    const onSaved = () => showToast(t("importExport.earlier.undone"));
    startSave({ leagueId, changes, matchCount, onSaved });
  }

  if (progress) {
    const title = t(picked ? "importExport.progress.importing" : "importExport.progress.undoing");
    return <ProgressScreen title={title} progress={progress} onClose={goBack} />;
  }
  if (importedCount !== null) return <ImportDone leagueId={leagueId} matchCount={importedCount} />;
  if (readOnlyReason) return <ImportUnavailable reason="readOnly" />;
  if (!isOwner) return <ImportUnavailable reason="ownerOnly" />;
  if (!picked) {
    return (
      <PickStep onRead={(file, fileName) => setPicked({ file, fileName })} onUndo={undoImport} />
    );
  }
  return (
    <ImportSteps
      {...picked}
      onPickAgain={() => setPicked(null)}
      onCancel={goBack}
      onImport={importPlays}
    />
  );
}
