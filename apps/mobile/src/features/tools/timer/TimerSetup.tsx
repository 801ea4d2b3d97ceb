import { formatClock, MIN_PARTICIPANT_COUNT } from "@palmares/core";
import Users from "lucide-react-native/icons/users";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "@/i18n/format";
import { Button } from "@/ui/Button";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";

import { ActionBar } from "../ActionBar";
import { ToolFrame, type ToolProps } from "../ToolFrame";
import { useToolsState } from "../toolsState";
import { DurationPicker } from "./DurationPicker";
import { TimerModeChips } from "./TimerModeChips";
import { TimerRing } from "./TimerRing";
import { useTimerActions } from "./useTimerActions";
import { PlayerEditor } from "../turn-order/PlayerEditor";

export function TimerSetup({ isTab }: ToolProps): ReactElement {
  const { t } = useTranslation();
  const { formatList } = useFormatter();
  const { timerMode: mode, limitSecondsByMode, players } = useToolsState();
  const actions = useTimerActions();
  const [isEditingPlayers, setIsEditingPlayers] = useState(false);
  const isPerTurn = mode === "perTurn";
  const editPlayers = (): void => setIsEditingPlayers(true);
  const closeEditor = (): void => setIsEditingPlayers(false);

  const footer =
    isPerTurn && players.length < MIN_PARTICIPANT_COUNT ? (
      <Button label={t("tools.players.choose")} onPress={editPlayers} />
    ) : (
      <ActionBar
        primary={{ label: t("tools.timer.start"), onPress: () => actions.start(mode) }}
        secondary={
          isPerTurn
            ? { icon: Users, label: t("tools.players.edit"), onPress: editPlayers }
            : undefined
        }
      />
    );

  return (
    <ToolFrame isTab={isTab} footer={footer}>
      <TimerRing
        label={t("tools.timer.ready")}
        clockText={formatClock(mode === "stopwatch" ? 0 : limitSecondsByMode[mode])}
        caption={isPerTurn ? t("tools.timer.eachTurn") : undefined}
        progress={mode === "stopwatch" ? 0 : 1}
      />
      <TimerModeChips onChange={actions.reset} />
      {mode !== "stopwatch" && <DurationPicker mode={mode} />}
      {isPerTurn && players.length > 0 && (
        <Text variant="caption" color="textMuted" align="center">
          {formatList(players.map((player) => player.name))}
        </Text>
      )}
      <Sheet
        title={t("tools.players.title")}
        isOpen={isEditingPlayers}
        onClose={closeEditor}
        footer={<Button label={t("common.done")} onPress={closeEditor} />}
      >
        <PlayerEditor />
      </Sheet>
    </ToolFrame>
  );
}
