import {
  COLUMN_ROLES,
  getColumnCells,
  getMappingProblem,
  setColumnRole,
} from "@palmares/core/import-export";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getSpace } from "@/theme";
import { Button } from "@/ui/Button";
import { Divider } from "@/ui/Divider";
import { Heading } from "@/ui/Heading";
import { Column, Row } from "@/ui/Layout";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { Section } from "@/ui/Section";
import { Select } from "@/ui/Select";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";

import {
  DateOrderQuestion,
  DecimalMarkQuestion,
  type MappingProps,
  ZeroQuestion,
} from "./ColumnQuestions";
import { LowestScoreGames } from "./LowestScoreGames";

const SAMPLE_ROW_COUNT = 50;
const SAMPLE_CELL_COUNT = 3;

interface ColumnsStepProps extends MappingProps {
  header: ReactElement;
  fileName: string;
  isConverting: boolean;
  onContinue(): void;
}

function ColumnRow({ index, table, mapping, onChange }: MappingProps & { index: number }) {
  const { t } = useTranslation();
  const name = table.headers[index] || t("importExport.columns.unnamed", { number: index + 1 });
  const cells = new Set(getColumnCells(table.rows.slice(0, SAMPLE_ROW_COUNT), index));
  const role = mapping.roles[index] ?? "ignored";
  return (
    <>
      <Column style={styles.row}>
        <Row gap={2} justify="space-between" wrap>
          <Text variant="itemTitle" color={role === "ignored" ? "textMuted" : "text"}>
            {name}
          </Text>
          <Select
            variant="pill"
            label={name}
            options={COLUMN_ROLES.map((value) => ({
              value,
              label: t(`importExport.columns.roles.${value}`),
            }))}
            value={role}
            onChange={(value) => onChange(setColumnRole(table, mapping, index, value))}
          />
        </Row>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {[...cells].slice(0, SAMPLE_CELL_COUNT).join(" · ") || t("importExport.columns.empty")}
        </Text>
      </Column>
      <Divider />
    </>
  );
}

export function ColumnsStep({
  header,
  fileName,
  isConverting,
  onContinue,
  ...props
}: ColumnsStepProps): ReactElement {
  const { t } = useTranslation();
  const { table, mapping, onChange } = props;
  const problem = getMappingProblem(mapping);

  const footer = (
    <>
      {problem && <Notice message={t(`importExport.columns.problems.${problem}`)} />}
      <Button
        label={t("common.continue")}
        isDisabled={problem !== null}
        isLoading={isConverting}
        onPress={onContinue}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <Heading title={t("importExport.columns.title")} subtitle={fileName} />
      <DateOrderQuestion {...props} />
      <DecimalMarkQuestion {...props} />
      <ZeroQuestion {...props} />
      {!mapping.roles.includes("game") && (
        <TextField
          label={t("importExport.columns.gameName")}
          value={mapping.gameName}
          autoCapitalize="words"
          onChangeText={(gameName) => onChange({ ...mapping, gameName })}
        />
      )}
      <Section title={t("importExport.columns.section")}>
        {table.headers.map((_, index) => (
          <ColumnRow key={index} index={index} {...props} />
        ))}
        <LowestScoreGames {...props} />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: getSpace(2), paddingBottom: getSpace(3), gap: getSpace(1) },
});
