import { type DiceRoll, getRollTotal } from "@palmares/core";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { createThemedStyles, getSpace } from "@/theme";
import { Row } from "@/ui/Layout";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";

/** More values than this need a shorter separator to fit one line. */
const MAX_SPACED_VALUE_COUNT = 6;

function formatDice({ values, dieType }: DiceRoll): string {
  return `${values.length}${dieType}`;
}

export function describeRoll(roll: DiceRoll, t: TFunction): string {
  return t("tools.dice.result", {
    dice: formatDice(roll),
    values: roll.values.join(", "),
    total: getRollTotal(roll),
  });
}

export function RollHistory({ rolls }: { rolls: readonly DiceRoll[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Section title={t("tools.dice.history")}>
      {rolls.length === 0 && (
        <Text variant="caption" color="textMuted">
          {t("tools.dice.emptyHistory")}
        </Text>
      )}
      {rolls.map((roll) => (
        <Row
          key={roll.sequenceNumber}
          accessible
          aria-label={describeRoll(roll, t)}
          gap={3}
          style={styles.row}
        >
          <Text variant="caption" color="textMuted" style={styles.dice}>
            {formatDice(roll)}
          </Text>
          <Text variant="caption" style={styles.values}>
            {roll.values.join(roll.values.length > MAX_SPACED_VALUE_COUNT ? ", " : " · ")}
          </Text>
          <Text variant="smallValue" style={styles.total}>
            {getRollTotal(roll)}
          </Text>
        </Row>
      ))}
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: getSpace(2.5), borderBottomWidth: 1, borderBottomColor: colors.border },
  dice: { minWidth: 44, flexShrink: 0 },
  values: { flex: 1 },
  total: { flexShrink: 0 },
}));
