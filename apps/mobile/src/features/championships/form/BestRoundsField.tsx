import type { ReactElement } from "react";
import { type Control, useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Column } from "@/ui/Layout";
import { Stepper } from "@/ui/Stepper";
import { SwitchRow } from "@/ui/SwitchRow";

import type { ChampionshipFormValues } from "./championshipForm";

export function BestRoundsField({
  control,
}: {
  control: Control<ChampionshipFormValues>;
}): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: "countedRoundLimit" });
  const total = useWatch({ control, name: "rounds" }).length;
  const limit = field.value === null ? null : Math.min(field.value, total);
  return (
    <Column gap={3}>
      <SwitchRow
        label={t("championships.form.bestRounds")}
        description={t("championships.form.bestRoundsHint")}
        value={limit !== null}
        onChange={(isLimited) => field.onChange(isLimited ? Math.max(total - 1, 1) : null)}
      />
      {limit !== null && (
        <Stepper
          value={limit}
          min={1}
          max={total}
          onChange={field.onChange}
          valueLabel={t("championships.form.countedRounds", { limit, total })}
          decrementLabel={t("championships.form.fewerCountedRounds")}
          incrementLabel={t("championships.form.moreCountedRounds")}
        />
      )}
    </Column>
  );
}
