import { type EarlierImport, getEarlierImports } from "@palmares/core/import-export";
import Undo2 from "lucide-react-native/icons/undo-2";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { getLocalDay, useFormatter } from "@/i18n/format";
import { ConfirmDialog } from "@/ui/ConfirmDialog";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Layout";
import { ListRow } from "@/ui/ListRow";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";

import { useCurrentLeague } from "../league-home/useCurrentLeague";

interface EarlierImportsProps {
  onUndo(earlierImport: EarlierImport): void;
}

export function EarlierImports({ onUndo }: EarlierImportsProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatter();
  const earlierImports = getEarlierImports(useCurrentLeague().records);
  const [selectedImport, setSelectedImport] = useState<EarlierImport | null>(null);
  if (earlierImports.length === 0) return null;

  return (
    <Section title={t("importExport.earlier.title")}>
      {earlierImports.map((earlierImport) => {
        const { importId, importedAt, matchCount } = earlierImport;
        const matches = t("common.matchCount", { count: matchCount });
        const date = `${formatDay(getLocalDay(new Date(importedAt)), "long")}, ${formatTime(importedAt)}`;
        return (
          <ListRow
            key={importId}
            title={matches}
            subtitle={date}
            accessibilityLabel={t("importExport.earlier.undoLabel", { matches, date })}
            trailing={
              <Row gap={1.5}>
                <Icon icon={Undo2} size={16} />
                <Text variant="label" color="accentText">
                  {t("importExport.earlier.undo")}
                </Text>
              </Row>
            }
            onPress={() => setSelectedImport(earlierImport)}
          />
        );
      })}
      <ConfirmDialog
        isOpen={selectedImport !== null}
        title={t("importExport.earlier.confirmTitle")}
        message={t("importExport.earlier.confirmMessage", {
          count: selectedImport?.matchCount ?? 0,
        })}
        confirmLabel={t("importExport.earlier.confirm")}
        isDestructive
        onConfirm={() => selectedImport && onUndo(selectedImport)}
        onCancel={() => setSelectedImport(null)}
      />
    </Section>
  );
}
