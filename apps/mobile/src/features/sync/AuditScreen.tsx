import type { MatchRevision } from "@palmares/api-schema";
import { FlashList } from "@shopify/flash-list";
import CloudOff from "lucide-react-native/icons/cloud-off";
import ScrollText from "lucide-react-native/icons/scroll-text";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getSpace, GUTTER } from "@/theme";
import { Button } from "@/ui/Button";
import { ConfirmDialog } from "@/ui/ConfirmDialog";
import { EmptyState } from "@/ui/EmptyState";
import { Heading } from "@/ui/Heading";
import { LoadingState } from "@/ui/LoadingState";
import { Screen } from "@/ui/Screen";
import { useToast } from "@/ui/Toast";
import { TopBar } from "@/ui/TopBar";

import { RevisionRow } from "./RevisionRow";
import { useMatchName } from "./useMatchName";
import { useRevisions } from "./useRevisions";
import { useCurrentLeague } from "../league-home/useCurrentLeague";
import { useSaveLeagueChanges } from "../league-home/useSaveLeagueChanges";
import { useErrorMessage } from "../navigation/useErrorMessage";
import { useGoBack } from "../navigation/useGoBack";

export function AuditScreen(): ReactElement {
  const { t } = useTranslation();
  const { records, isLocal } = useCurrentLeague();
  const goBack = useGoBack(`/league/${records.league.id}/manage`);
  const getErrorMessage = useErrorMessage();
  const { data: revisions, error, isFetching, refetch } = useRevisions();
  const [selected, setSelected] = useState<MatchRevision | null>(null);

  const header = <TopBar backLabel={t("common.back")} onBack={goBack} />;
  const heading = <Heading title={t("sync.audit.title")} subtitle={t("sync.audit.subtitle")} />;

  if (revisions && revisions.length > 0) {
    return (
      <Screen header={header} isScrollable={false}>
        <FlashList
          data={revisions}
          keyExtractor={(revision) => revision.id}
          renderItem={({ item }) => <RevisionRow revision={item} onRestore={setSelected} />}
          ListHeaderComponent={heading}
          ListHeaderComponentStyle={styles.heading}
          contentContainerStyle={styles.list}
        />
        {selected && <RestoreDialog revision={selected} onClose={() => setSelected(null)} />}
      </Screen>
    );
  }

  function renderPlaceholder(): ReactElement {
    const errorMessage = getErrorMessage(error);
    if (errorMessage !== undefined) {
      return (
        <EmptyState icon={CloudOff} title={t("sync.audit.errorTitle")} message={errorMessage}>
          <Button label={t("common.retry")} isLoading={isFetching} onPress={() => void refetch()} />
        </EmptyState>
      );
    }
    if (!isLocal && !revisions) return <LoadingState message={t("sync.audit.loading")} />;
    const state = isLocal ? "local" : "empty";
    return (
      <EmptyState
        icon={ScrollText}
        title={t(`sync.audit.${state}Title`)}
        message={t(`sync.audit.${state}Message`)}
      />
    );
  }

  return (
    <Screen header={header}>
      {heading}
      {renderPlaceholder()}
    </Screen>
  );
}

interface RestoreDialogProps {
  revision: MatchRevision;
  onClose(): void;
}

function RestoreDialog({ revision, onClose }: RestoreDialogProps): ReactElement {
  const { t } = useTranslation();
  const league = useCurrentLeague();
  const getMatchName = useMatchName();
  const saveChanges = useSaveLeagueChanges();
  const showToast = useToast();
  const { action, matchId, replacedVersion } = revision;
  const isDeletion = action === "delete";

  function restoreMatch(): void {
    const isSaved = saveChanges([
      isDeletion
        ? { type: "match.restore", matchId }
        : { type: "match.save", record: replacedVersion },
    ]);
    if (isSaved) showToast(t("sync.audit.restored"));
    onClose();
  }

  return (
    <ConfirmDialog
      isOpen
      title={t("sync.audit.confirmTitle", { name: getMatchName(league, replacedVersion) })}
      message={t(isDeletion ? "sync.audit.confirmMatch" : "sync.audit.confirmVersion")}
      confirmLabel={t("sync.audit.confirm")}
      onConfirm={restoreMatch}
      onCancel={onClose}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingBottom: getSpace(5) },
  heading: { paddingTop: getSpace(1), paddingBottom: getSpace(2) },
});
