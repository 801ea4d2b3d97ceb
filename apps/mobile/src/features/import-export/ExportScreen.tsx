import { normalizeName } from "@palmares/core";
import { exportBackup, exportCsv } from "@palmares/core/import-export";
import { useMutation } from "@tanstack/react-query";
import Archive from "lucide-react-native/icons/archive";
import Share from "lucide-react-native/icons/share";
import Table from "lucide-react-native/icons/table";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { getLanguage } from "@/i18n/createI18n";
import { getLocalDay } from "@/i18n/format";
import { useServices } from "@/services/context";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { CheckMark } from "@/ui/CheckMark";
import { Heading } from "@/ui/Heading";
import { Icon } from "@/ui/Icon";
import { Column, Row } from "@/ui/Layout";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

import { waitForPaint } from "./waitForPaint";
import { LeagueTopBar } from "../league-home/LeagueTopBar";
import { useCurrentLeague } from "../league-home/useCurrentLeague";

const FORMATS = [
  { key: "csv", icon: Table, extension: "csv", mimeType: "text/csv" },
  { key: "backup", icon: Archive, extension: "json", mimeType: "application/json" },
] as const;

type Format = (typeof FORMATS)[number];

/** "friday-crew-2026-06-12". A league's name may hold characters that a file name cannot. */
function getFileStem(leagueName: string, nowMs: number): string {
  const words = normalizeName(leagueName).match(/[a-z0-9]+/g) ?? ["palmares"];
  return [...words, getLocalDay(new Date(nowMs))].join("-");
}

function FormatCard({
  format,
  isSelected,
  onPress,
}: {
  format: Format;
  isSelected: boolean;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const title = t(`importExport.export.${format.key}`);
  const help = t(`importExport.export.${format.key}Help`);
  return (
    <Touchable
      role="radio"
      aria-label={title}
      accessibilityHint={help}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <Card isFramed={isSelected}>
        <Column gap={2}>
          <Row gap={3}>
            <Icon icon={format.icon} size={24} />
            <Column fill>
              <Text variant="sheetTitle">{title}</Text>
            </Column>
            <CheckMark isChecked={isSelected} />
          </Row>
          <Text variant="caption" color="textMuted">
            {help}
          </Text>
        </Column>
      </Card>
    </Touchable>
  );
}

export function ExportScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const { sharing, getTime, getLanguageTags } = useServices();
  const { records, replay, currentPlayer } = useCurrentLeague();
  const [format, setFormat] = useState<Format>(FORMATS[0]);
  const isEmptySpreadsheet = format.key === "csv" && replay.matches.length === 0;

  function createContent(nowMs: number): string {
    if (format.key === "backup") {
      return exportBackup(replay, { nowMs, exporterPlayerId: currentPlayer?.id ?? null });
    }
    // A spreadsheet follows the phone's region, whichever language this app is shown in.
    const decimalMark = (0.5).toLocaleString(getLanguageTags()[0]).includes(",") ? "," : ".";
    return exportCsv(replay, { language: getLanguage(i18n), decimalMark });
  }

  const { mutate, isPending, isError } = useMutation({
    async mutationFn() {
      await waitForPaint();
      const nowMs = getTime();
      const name = `${getFileStem(records.league.name, nowMs)}.${format.extension}`;
      await sharing.shareTextFile({
        name,
        mimeType: format.mimeType,
        content: createContent(nowMs),
      });
    },
  });

  const footer = (
    <>
      {isError && <Notice tone="error" message={t("importExport.export.failed")} />}
      {isEmptySpreadsheet && <Notice message={t("importExport.export.noMatches")} />}
      <Button
        icon={Share}
        label={t("importExport.export.action")}
        isDisabled={isEmptySpreadsheet}
        isLoading={isPending}
        onPress={() => mutate()}
      />
    </>
  );
  return (
    <Screen header={<LeagueTopBar />} footer={footer}>
      <Heading
        title={t("importExport.export.title")}
        subtitle={t("importExport.export.subtitle")}
      />
      <Column gap={4} role="radiogroup" aria-label={t("importExport.export.format")}>
        {FORMATS.map((option) => (
          <FormatCard
            key={option.key}
            format={option}
            isSelected={option === format}
            onPress={() => setFormat(option)}
          />
        ))}
      </Column>
      <Text variant="caption" color="textMuted">
        {t("importExport.export.photos")}
      </Text>
    </Screen>
  );
}
