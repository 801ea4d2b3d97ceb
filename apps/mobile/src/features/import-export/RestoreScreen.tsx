import {
  type Backup,
  createRestoreChanges,
  type RestoreOptions,
} from "@palmares/core/import-export";
import { Redirect } from "expo-router";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/services/context";
import { EmptyState } from "@/ui/EmptyState";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { TopBar } from "@/ui/TopBar";

import { nameLeagueLast } from "./nameLeagueLast";
import { PickFileButton } from "./PickFileButton";
import { ProgressScreen } from "./ProgressScreen";
import { RestoreForm } from "./RestoreForm";
import { useBatchedSave } from "./useBatchedSave";
import { useFilePicker } from "./useFilePicker";
import { useIsLocalLimitReached } from "../leagues/useIsLocalLimitReached";
import { useGoBack } from "../navigation/useGoBack";

function PickBackup({
  onRead,
  onCancel,
}: {
  onRead(backup: Backup): void;
  onCancel(): void;
}): ReactElement {
  const { t } = useTranslation();
  const isLocalLimitReached = useIsLocalLimitReached();
  const [isOtherFile, setIsOtherFile] = useState(false);
  const picker = useFilePicker((file) => {
    if (file.kind === "backup") onRead(file.backup);
    else setIsOtherFile(true);
  });
  const problem = picker.errorMessage ?? (isOtherFile ? t("importExport.restore.notBackup") : null);

  const footer = !isLocalLimitReached && (
    <>
      {problem && <Notice tone="error" message={problem} />}
      <PickFileButton picker={picker} />
    </>
  );
  return (
    <Screen
      header={<TopBar backLabel={t("common.cancel")} hasBackIcon={false} onBack={onCancel} />}
      footer={footer}
    >
      <EmptyState
        icon={ArchiveRestore}
        title={t("importExport.restore.title")}
        message={t(
          isLocalLimitReached ? "leagues.list.localNotice" : "importExport.restore.message",
        )}
      />
    </Screen>
  );
}

export function RestoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { getTime, createId } = useServices();
  const goBack = useGoBack("/leagues");
  const { progress, startSave } = useBatchedSave();
  const [backup, setBackup] = useState<Backup | null>(null);
  const [restoredLeagueId, setRestoredLeagueId] = useState<string | null>(null);

  function restoreLeague(source: Backup, options: RestoreOptions): void {
    const leagueId = options.league.id;
    const changes = createRestoreChanges(source, options, { nowMs: getTime(), createId });
    startSave({
      leagueId,
      changes: nameLeagueLast(changes, t("importExport.restore.incompleteName")),
      matchCount: source.matches.length,
      onSaved: () => setRestoredLeagueId(leagueId),
    });
  }

  if (progress) {
    return (
      <ProgressScreen
        title={t("importExport.progress.restoring")}
        progress={progress}
        onClose={goBack}
      />
    );
  }
  if (restoredLeagueId) return <Redirect href={`/league/${restoredLeagueId}/standings`} />;
  if (!backup) return <PickBackup onRead={setBackup} onCancel={goBack} />;
  return <RestoreForm backup={backup} onRestore={(options) => restoreLeague(backup, options)} />;
}
