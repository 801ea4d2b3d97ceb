import type { ImportPreview } from "@palmares/core/import-export";
import FileCheck from "lucide-react-native/icons/file-check";
import FileX from "lucide-react-native/icons/file-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "@/i18n/format";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Divider } from "@/ui/Divider";
import { EmptyState } from "@/ui/EmptyState";
import { Heading } from "@/ui/Heading";
import { Column } from "@/ui/Layout";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { StatRow } from "@/ui/StatRow";
import { Text } from "@/ui/Text";

import { IssueSection } from "./IssueSection";

interface PreviewStepProps {
  header: ReactElement;
  fileName: string;
  preview: ImportPreview;
  onContinue(): void;
  onPickAgain(): void;
}

function Summary({ preview }: { preview: ImportPreview }): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatNumber } = useFormatter();
  const { newPlays, existingMatches, ratedCount, players, gameCount, dayRange } = preview;
  if (dayRange === null) {
    const kind = existingMatches.length > 0 ? "nothingNew" : "nothingUsable";
    return (
      <EmptyState
        icon={kind === "nothingNew" ? FileCheck : FileX}
        title={t(`importExport.preview.${kind}Title`)}
        message={t(`importExport.preview.${kind}Message`)}
      />
    );
  }

  const first = formatDay(dayRange.first, "short", true);
  const last = formatDay(dayRange.last, "short", true);
  const counts = [
    ["rated", ratedCount],
    ["unrated", newPlays.length - ratedCount],
    ["players", players.length],
  ] as const;
  return (
    <Card isFramed>
      <Column gap={4}>
        <Column accessible align="center">
          <Text variant="heroValue" color="accentText">
            {formatNumber(newPlays.length)}
          </Text>
          <Text variant="itemTitle">
            {t("importExport.preview.newMatches", { count: newPlays.length })}
          </Text>
          <Text variant="caption" color="textMuted" align="center">
            {first === last ? first : t("importExport.preview.dayRange", { first, last })}
          </Text>
          <Text variant="caption" color="textMuted" align="center">
            {t("importExport.preview.gameCount", { count: gameCount })}
          </Text>
        </Column>
        <Divider />
        <StatRow
          stats={counts.map(([key, count]) => ({
            label: t(`importExport.preview.${key}`),
            value: formatNumber(count),
          }))}
        />
      </Column>
    </Card>
  );
}

export function PreviewStep({
  header,
  fileName,
  preview,
  onContinue,
  onPickAgain,
}: PreviewStepProps): ReactElement {
  const { t } = useTranslation();
  const existingCount = preview.existingMatches.length;
  const footer =
    preview.newPlays.length > 0 ? (
      <Button label={t("common.continue")} onPress={onContinue} />
    ) : (
      <Button label={t("importExport.preview.otherFile")} onPress={onPickAgain} />
    );
  return (
    <Screen header={header} footer={footer}>
      <Heading title={t("importExport.preview.title")} subtitle={fileName} />
      <Summary preview={preview} />
      {existingCount > 0 && (
        <Notice message={t("importExport.preview.existing", { count: existingCount })} />
      )}
      <IssueSection kind="skipped" issues={preview.skipped} />
      <IssueSection kind="warnings" issues={preview.warnings} />
    </Screen>
  );
}
