import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Column } from "@/ui/Layout";
import { Text } from "@/ui/Text";

import type { MatchDifference } from "./useMatchDifferences";

interface DifferenceListProps {
  differences: MatchDifference[];
  hasBaseline?: boolean;
}

export function DifferenceList({
  differences,
  hasBaseline = false,
}: DifferenceListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap={2}>
      {differences.map(({ label, value, baselineValue }) => (
        <Column key={label}>
          <Text variant="caption">{`${label}: ${value}`}</Text>
          {hasBaseline && (
            <Text variant="caption" color="textMuted">
              {t("sync.field.before", { value: baselineValue })}
            </Text>
          )}
        </Column>
      ))}
      {differences.length === 0 && (
        <Text variant="caption" color="textMuted">
          {t("sync.field.unchanged")}
        </Text>
      )}
    </Column>
  );
}
