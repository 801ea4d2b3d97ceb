import { zodResolver } from "@hookform/resolvers/zod";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Button } from "@/ui/Button";
import { FormTextField } from "@/ui/FormTextField";
import { Column, Row } from "@/ui/Layout";
import { Sheet } from "@/ui/Sheet";

interface DurationSheetProps {
  initialSeconds: number;
  onSave(seconds: number): void;
  onClose(): void;
}

type DurationValues = Record<"minutes" | "seconds", string>;

const MAX_MINUTES = 999;
const MAX_SECONDS = 59;

/** An empty field counts as zero. */
function getTotalSeconds({ minutes, seconds }: DurationValues): number {
  return Number(minutes) * 60 + Number(seconds);
}

function createDurationSchema(t: TFunction): z.ZodType<DurationValues, DurationValues> {
  const createFieldSchema = (max: number): z.ZodString =>
    z
      .string()
      .trim()
      .refine(
        (text) => /^\d*$/.test(text) && Number(text) <= max,
        t("tools.timer.duration.outOfRange", { max }),
      );
  return z
    .object({ minutes: createFieldSchema(MAX_MINUTES), seconds: createFieldSchema(MAX_SECONDS) })
    .refine((values) => getTotalSeconds(values) !== 0, {
      path: ["seconds"],
      message: t("tools.timer.duration.zero"),
    });
}

export function DurationSheet({
  initialSeconds,
  onSave,
  onClose,
}: DurationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createDurationSchema(t)),
    defaultValues: {
      minutes: String(Math.floor(initialSeconds / 60)),
      seconds: String(initialSeconds % 60),
    },
  });
  const saveDuration = handleSubmit((values) => {
    onSave(getTotalSeconds(values));
    onClose();
  });
  return (
    <Sheet
      title={t("tools.timer.duration.title")}
      isOpen
      onClose={onClose}
      footer={<Button label={t("common.save")} onPress={saveDuration} />}
    >
      <Row gap={3} align="flex-start">
        {(["minutes", "seconds"] as const).map((name) => (
          <Column key={name} fill>
            <FormTextField
              control={control}
              name={name}
              label={t(`tools.timer.duration.${name}`)}
              inputMode="numeric"
              selectTextOnFocus
            />
          </Column>
        ))}
      </Row>
    </Sheet>
  );
}
