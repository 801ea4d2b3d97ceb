import { TIMER_MODES, type TimerMode } from "@palmares/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChipGroup } from "@/ui/Chip";

import { useToolsState } from "../toolsState";

export function TimerModeChips({ onChange }: { onChange(mode: TimerMode): void }): ReactElement {
  const { t } = useTranslation();
  const { timerMode } = useToolsState();
  return (
    <ChipGroup
      label={t("tools.timer.selectMode")}
      options={TIMER_MODES.map((mode) => ({ value: mode, label: t(`tools.timer.modes.${mode}`) }))}
      value={timerMode}
      onChange={onChange}
      isCentered
    />
  );
}
