import { formatClock } from "@palmares/core";
import Pencil from "lucide-react-native/icons/pencil";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ChipGroup } from "@/ui/Chip";
import { IconButton } from "@/ui/IconButton";
import { Row } from "@/ui/Layout";

import { type LimitedTimerMode, useToolsState, useToolsStore } from "../toolsState";
import { DurationSheet } from "./DurationSheet";

const PRESET_SECONDS: Record<LimitedTimerMode, number[]> = {
  countdown: [60, 180, 300, 600],
  perTurn: [30, 60, 120, 300],
};

export function DurationPicker({ mode }: { mode: LimitedTimerMode }): ReactElement {
  const { t } = useTranslation();
  const store = useToolsStore();
  const { limitSecondsByMode } = useToolsState();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function setLimit(seconds: number): void {
    store.setState({ limitSecondsByMode: { ...limitSecondsByMode, [mode]: seconds } });
  }

  return (
    <Row gap={1} justify="center" wrap>
      <ChipGroup
        label={t("tools.timer.duration.title")}
        options={PRESET_SECONDS[mode].map((value) => ({ value, label: formatClock(value) }))}
        value={limitSecondsByMode[mode]}
        onChange={setLimit}
        isCentered
      />
      <IconButton
        icon={Pencil}
        label={t("tools.timer.duration.custom")}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DurationSheet
          initialSeconds={limitSecondsByMode[mode]}
          onSave={setLimit}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}
