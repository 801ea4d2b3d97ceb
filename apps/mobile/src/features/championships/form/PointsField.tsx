import { MAX_PARTICIPANT_COUNT, MAX_POSITION_POINTS } from "@palmares/core";
import type { ReactElement } from "react";
import { type Control, useController, useFieldArray, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormatter } from "@/i18n/format";
import { fonts, getSpace } from "@/theme";
import { Column, Row } from "@/ui/Layout";
import { Section } from "@/ui/Section";
import { Stepper } from "@/ui/Stepper";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";

import type { ChampionshipFormValues } from "./championshipForm";

interface PointsFieldProps {
  control: Control<ChampionshipFormValues>;
}

export function PointsField({ control }: PointsFieldProps): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: "positions" });
  const { errors } = useFormState({ control, name: "positions" });
  const error = errors.positions?.find?.((position) => position?.points)?.points?.message;

  function setPositionCount(positionCount: number): void {
    if (positionCount > fields.length) append({ points: "0" }, { shouldFocus: false });
    else remove(positionCount);
  }

  return (
    <Section title={t("championships.form.points")} gap={3}>
      <Row wrap style={styles.positions}>
        {fields.map((field, index) => (
          <PositionPointsInput key={field.id} control={control} index={index} />
        ))}
      </Row>
      <Text variant="caption" color={error ? "negative" : "textMuted"} aria-live="polite">
        {error ?? t("championships.form.pointsHint")}
      </Text>
      <Stepper
        value={fields.length}
        min={1}
        max={MAX_PARTICIPANT_COUNT}
        onChange={setPositionCount}
        valueLabel={t("championships.form.positionCount", { count: fields.length })}
        decrementLabel={t("championships.form.fewerPositions")}
        incrementLabel={t("championships.form.morePositions")}
      />
    </Section>
  );
}

function PositionPointsInput({
  control,
  index,
}: PointsFieldProps & { index: number }): ReactElement {
  const { t } = useTranslation();
  const position = useFormatter().formatOrdinal(index + 1);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: `positions.${index}.points` });
  return (
    <Column gap={1} style={styles.position}>
      <Text
        aria-hidden
        variant="caption"
        color={fieldState.invalid ? "negative" : "accentText"}
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {position}
      </Text>
      <TextField
        ref={ref}
        label={t("championships.form.positionPoints", { position })}
        isLabelHidden
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        inputMode="numeric"
        maxLength={String(MAX_POSITION_POINTS).length}
        maxFontSizeMultiplier={1.1}
        selectTextOnFocus
        style={styles.input}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  positions: { rowGap: getSpace(2), marginHorizontal: -getSpace(1) },
  position: { width: "20%", paddingHorizontal: getSpace(1) },
  input: { paddingHorizontal: 0, textAlign: "center", fontFamily: fonts.display, fontSize: 18 },
});
