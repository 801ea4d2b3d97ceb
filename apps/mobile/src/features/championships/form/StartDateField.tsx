import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { getLocalDay } from "@/i18n/format";
import { useServices } from "@/services/context";
import { Section } from "@/ui/Section";

import type { ChampionshipFormValues } from "./championshipForm";

export function StartDateField({
  control,
}: {
  control: Control<ChampionshipFormValues>;
}): ReactElement {
  const { t, i18n } = useTranslation();
  const { DateTimeInput } = useServices();
  const { field } = useController({ control, name: "startDate" });
  return (
    <Section title={t("championships.form.startDate")} gap={2}>
      <DateTimeInput
        mode="date"
        // With a time and no offset, the day is read in the device's zone.
        value={new Date(`${field.value}T12:00:00`)}
        locale={i18n.language}
        accessibilityLabel={t("championships.form.startDate")}
        onChange={(date) => field.onChange(getLocalDay(date))}
      />
    </Section>
  );
}
