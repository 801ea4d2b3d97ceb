import {
  DIE_TYPES,
  type DiceSelection,
  getRollTotal,
  MAX_DICE_COUNT,
  rollDice,
} from "@palmares/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Pressable, StyleSheet } from "react-native";

import { useServices } from "@/services/context";
import { Button } from "@/ui/Button";
import { Row } from "@/ui/Layout";
import { Select } from "@/ui/Select";
import { Stepper } from "@/ui/Stepper";
import { Text } from "@/ui/Text";

import { ToolFrame, type ToolProps } from "../ToolFrame";
import { useToolsState, useToolsStore } from "../toolsState";
import { DiceTray } from "./DiceTray";
import { describeRoll, RollHistory } from "./RollHistory";
import { useShake } from "./useShake";

const DIE_OPTIONS = DIE_TYPES.map((dieType) => ({ value: dieType, label: dieType }));

export function DiceTool({ isTab }: ToolProps): ReactElement {
  const { t } = useTranslation();
  const { getRandomUint32, haptics } = useServices();
  const store = useToolsStore();
  const { diceSelection: selection, rolls } = useToolsState();
  const { dieType, diceCount } = selection;
  const [lastRoll] = rolls;
  const shownRoll =
    lastRoll?.dieType === dieType && lastRoll.values.length === diceCount ? lastRoll : undefined;

  function rollSelectedDice(): void {
    const updatedRolls = rollDice(store.getState().rolls, selection, getRandomUint32);
    store.setState({ rolls: updatedRolls });
    haptics.play("impact");
    const [roll] = updatedRolls;
    if (roll) AccessibilityInfo.announceForAccessibility(describeRoll(roll, t));
  }

  function updateSelection(update: Partial<DiceSelection>): void {
    store.setState({ diceSelection: { ...selection, ...update } });
  }

  const canShake = useShake(rollSelectedDice);
  const shakeHint = shownRoll ? t("tools.dice.shakeToRollAgain") : t("tools.dice.shakeToRoll");

  return (
    <ToolFrame
      isTab={isTab}
      footer={<Button label={t("tools.dice.roll")} onPress={rollSelectedDice} />}
    >
      {/* A larger target for the Roll button, which is the one that screen readers get. */}
      <Pressable
        accessible={false}
        focusable={false}
        onPress={rollSelectedDice}
        style={styles.tray}
      >
        <DiceTray selection={selection} roll={shownRoll} />
        <Text variant="heroValue" color="accentText" aria-hidden={!shownRoll}>
          {shownRoll ? getRollTotal(shownRoll) : "–"}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {canShake ? shakeHint : t("tools.dice.tapToRoll")}
        </Text>
      </Pressable>
      <Row gap={3} align="stretch">
        <Stepper
          value={diceCount}
          min={1}
          max={MAX_DICE_COUNT}
          onChange={(count) => updateSelection({ diceCount: count })}
          valueLabel={t("tools.dice.count", { count: diceCount })}
          decrementLabel={t("tools.dice.fewer")}
          incrementLabel={t("tools.dice.more")}
          style={styles.stepper}
        />
        <Select
          label={t("tools.dice.type")}
          options={DIE_OPTIONS}
          value={dieType}
          onChange={(type) => updateSelection({ dieType: type })}
          style={styles.select}
        />
      </Row>
      <RollHistory rolls={rolls} />
    </ToolFrame>
  );
}

const styles = StyleSheet.create({
  tray: { alignItems: "center" },
  stepper: { flex: 1 },
  select: { minWidth: "32%" },
});
