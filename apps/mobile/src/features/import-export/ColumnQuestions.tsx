import {
  type ColumnMapping,
  type CsvTable,
  type DateOrder,
  type DecimalMark,
  formatLocalDay,
  getDateOrderEvidence,
  getDecimalMarkEvidence,
  hasAmbiguousZero,
  parseDate,
  parseNumber,
} from "@palmares/core/import-export";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "@/i18n/format";
import { Card } from "@/ui/Card";
import { ChipGroup } from "@/ui/Chip";
import { Column } from "@/ui/Layout";
import { Text } from "@/ui/Text";

const DATE_ORDERS: readonly DateOrder[] = ["dayFirst", "monthFirst"];
const DECIMAL_MARKS: readonly DecimalMark[] = [".", ","];

export interface MappingProps {
  table: CsvTable;
  mapping: ColumnMapping;
  onChange(mapping: ColumnMapping): void;
}

function Question({ label, children }: { label: string; children: ReactElement }): ReactElement {
  return (
    <Card>
      <Column gap={3}>
        <Text variant="itemTitle">{label}</Text>
        {children}
      </Column>
    </Card>
  );
}

/** Asks with one of the file's own dates, shown as the day that it is in each order. */
export function DateOrderQuestion({ table, mapping, onChange }: MappingProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const { order, ambiguousCell } = getDateOrderEvidence(table, mapping.roles);
  if (order !== null) return null;

  const label = ambiguousCell
    ? t("importExport.columns.dateOrder", { example: ambiguousCell })
    : t("importExport.columns.problems.missing_date_order");
  const options = DATE_ORDERS.map((value) => {
    const date = parseDate(ambiguousCell ?? "", value);
    const day = date && formatLocalDay(date.localTimeMs);
    return {
      value,
      label: day ? formatDay(day, "long", true) : t(`importExport.columns.${value}`),
    };
  });
  return (
    <Question label={label}>
      <ChipGroup<DateOrder | "">
        label={label}
        options={options}
        value={mapping.dateOrder ?? ""}
        onChange={(dateOrder) => onChange({ ...mapping, dateOrder: dateOrder || null })}
      />
    </Question>
  );
}

export function DecimalMarkQuestion({
  table,
  mapping,
  onChange,
}: MappingProps): ReactElement | null {
  const { t } = useTranslation();
  const { ambiguousCell } = getDecimalMarkEvidence(table, mapping.roles);
  if (ambiguousCell === null) return null;

  const label = t("importExport.columns.decimalMark", { example: ambiguousCell });
  const options = DECIMAL_MARKS.map((value) => {
    const isDecimal = ambiguousCell.includes(value);
    const number = parseNumber(ambiguousCell, value) ?? 0;
    const key = isDecimal ? "decimalNumber" : "wholeNumber";
    return { value, label: t(`importExport.columns.${key}`, { number: Math.round(number) }) };
  });
  return (
    <Question label={label}>
      <ChipGroup
        label={label}
        options={options}
        value={mapping.decimalMark}
        onChange={(decimalMark) => onChange({ ...mapping, decimalMark })}
      />
    </Question>
  );
}

export function ZeroQuestion({ table, mapping, onChange }: MappingProps): ReactElement | null {
  const { t } = useTranslation();
  if (!hasAmbiguousZero(table, mapping.roles)) return null;

  const label = t("importExport.columns.zero");
  return (
    <Question label={label}>
      <ChipGroup
        label={label}
        options={[
          { value: "score", label: t("importExport.columns.zeroScore") },
          { value: "absent", label: t("importExport.columns.zeroAbsent") },
        ]}
        value={mapping.isZeroAbsent ? "absent" : "score"}
        onChange={(meaning) => onChange({ ...mapping, isZeroAbsent: meaning === "absent" })}
      />
    </Question>
  );
}
