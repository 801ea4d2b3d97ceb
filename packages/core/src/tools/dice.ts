import { getRandomIndex, type RandomSource } from "./random";

export const DIE_TYPES = ["d4", "d6", "d8", "d10", "d12", "d20"] as const;
export const MAX_DICE_COUNT = 10;
const ROLL_HISTORY_LENGTH = 20;

export type DieType = (typeof DIE_TYPES)[number];

export interface DiceRoll {
  /** Counts up from 1, so that two equal rolls can be told apart. */
  sequenceNumber: number;
  dieType: DieType;
  values: number[];
}

export interface DiceSelection {
  dieType: DieType;
  diceCount: number;
}

export function getSideCount(dieType: DieType): number {
  return Number(dieType.slice(1));
}

export function getRollTotal(roll: DiceRoll): number {
  return roll.values.reduce((total, value) => total + value, 0);
}

/** Returns `history`, which is newest first, with a new roll added and the oldest dropped. */
export function rollDice(
  history: readonly DiceRoll[],
  { dieType, diceCount }: DiceSelection,
  getRandomUint32: RandomSource,
): DiceRoll[] {
  const values = Array.from(
    { length: diceCount },
    () => getRandomIndex(getSideCount(dieType), getRandomUint32) + 1,
  );
  const sequenceNumber = (history[0]?.sequenceNumber ?? 0) + 1;
  return [{ sequenceNumber, dieType, values }, ...history].slice(0, ROLL_HISTORY_LENGTH);
}
