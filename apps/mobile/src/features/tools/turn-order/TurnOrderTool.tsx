import { MIN_PARTICIPANT_COUNT, shuffleItems } from "@palmares/core";
import Shuffle from "lucide-react-native/icons/shuffle";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Keyboard } from "react-native";

import { useFormatter } from "@/i18n/format";
import { useServices } from "@/services/context";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Text } from "@/ui/Text";

import { ActionBar } from "../ActionBar";
import { ResetTimerDialog } from "../timer/ResetTimerDialog";
import { useTimerActions } from "../timer/useTimerActions";
import { ToolFrame, type ToolProps } from "../ToolFrame";
import { useToolsState, useToolsStore } from "../toolsState";
import { PlayerEditor } from "./PlayerEditor";
import { RevealedOrder } from "./RevealedOrder";

export function TurnOrderTool({ isTab }: ToolProps): ReactElement {
  const { t } = useTranslation();
  const { formatList } = useFormatter();
  const { getRandomUint32, haptics } = useServices();
  const store = useToolsStore();
  const { players, isShuffled, activeTimer } = useToolsState();
  const timerActions = useTimerActions();
  const [shuffleCount, setShuffleCount] = useState(0);
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  function shufflePlayers(): void {
    const order = shuffleItems(players, getRandomUint32);
    store.setState({ players: order, isShuffled: true });
    setShuffleCount(shuffleCount + 1);
    Keyboard.dismiss();
    haptics.play("success");
    AccessibilityInfo.announceForAccessibility(formatList(order.map((player) => player.name)));
  }

  function startTimer(): void {
    timerActions.start("perTurn");
  }

  if (!isShuffled) {
    const canShuffle = players.length >= MIN_PARTICIPANT_COUNT;
    return (
      <ToolFrame
        isTab={isTab}
        footer={
          <Button
            label={t("tools.turnOrder.shuffle")}
            isDisabled={!canShuffle}
            onPress={shufflePlayers}
          />
        }
      >
        <PlayerEditor />
        {players.length === 0 && (
          <EmptyState
            icon={Shuffle}
            title={t("tools.turnOrder.emptyTitle")}
            message={t("tools.turnOrder.emptyMessage")}
          />
        )}
        {players.length > 0 && !canShuffle && (
          <Text variant="caption" color="textMuted">
            {t("tools.players.needMore")}
          </Text>
        )}
      </ToolFrame>
    );
  }

  return (
    <ToolFrame
      isTab={isTab}
      footer={
        <ActionBar
          primary={{
            label: t("tools.turnOrder.startTimer"),
            onPress: activeTimer ? () => setIsConfirmingReset(true) : startTimer,
          }}
          secondary={{
            icon: Shuffle,
            label: t("tools.turnOrder.shuffleAgain"),
            onPress: shufflePlayers,
          }}
        />
      }
    >
      {/* A new key replays the reveal, even when a shuffle gives the same order. */}
      <RevealedOrder key={shuffleCount} players={players} />
      <Button
        variant="link"
        label={t("tools.players.edit")}
        onPress={() => store.setState({ isShuffled: false })}
      />
      <ResetTimerDialog
        isOpen={isConfirmingReset}
        onConfirm={startTimer}
        onCancel={() => setIsConfirmingReset(false)}
      />
    </ToolFrame>
  );
}
