import type { EarlierImport, ImportFile } from "@palmares/core/import-export";
import { useRouter } from "expo-router";
import ChartColumn from "lucide-react-native/icons/chart-column";
import ScrollText from "lucide-react-native/icons/scroll-text";
import Table from "lucide-react-native/icons/table";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/ui/EmptyState";
import { Icon } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { Section } from "@/ui/Section";

import { EarlierImports } from "./EarlierImports";
import { PickFileButton } from "./PickFileButton";
import { useFilePicker } from "./useFilePicker";
import { LeagueTopBar } from "../league-home/LeagueTopBar";
import { useCurrentLeague } from "../league-home/useCurrentLeague";

export type HistoryFile = Exclude<ImportFile, { kind: "backup" }>;

interface PickStepProps {
  onRead(file: HistoryFile, fileName: string): void;
  onUndo(earlierImport: EarlierImport): void;
}

export function PickStep({ onRead, onUndo }: PickStepProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { isLocal } = useCurrentLeague();
  const [isBackup, setIsBackup] = useState(false);
  const picker = useFilePicker((file, fileName) => {
    if (file.kind === "backup") setIsBackup(true);
    else onRead(file, fileName);
  });
  const restoreAction = {
    label: t("importExport.restore.title"),
    onPress: () => router.navigate("/restore"),
  };

  const footer = (
    <>
      {picker.errorMessage && <Notice tone="error" message={picker.errorMessage} />}
      {isBackup && !picker.errorMessage && (
        <Notice
          message={t("importExport.pick.backup")}
          action={isLocal ? undefined : restoreAction}
        />
      )}
      <PickFileButton picker={picker} />
    </>
  );
  return (
    <Screen header={<LeagueTopBar />} footer={footer}>
      <EmptyState
        icon={ScrollText}
        title={t("importExport.pick.title")}
        message={t("importExport.pick.message")}
      />
      <EarlierImports onUndo={onUndo} />
      <Section title={t("importExport.pick.formats")}>
        <ListRow
          leading={<Icon icon={ChartColumn} size={26} />}
          title={t("importExport.pick.bgStats")}
          subtitle={t("importExport.pick.bgStatsHelp")}
        />
        <ListRow
          leading={<Icon icon={Table} size={26} />}
          title={t("importExport.pick.csv")}
          subtitle={t("importExport.pick.csvHelp")}
        />
      </Section>
    </Screen>
  );
}
