import { type DiceRoll, type DiceSelection, getSideCount } from "@palmares/core";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { getSpace, GUTTER } from "@/theme";
import { Row } from "@/ui/Layout";

import { Die } from "./Die";

interface DiceTrayProps {
  selection: DiceSelection;
  /** Left out before the selected dice have been rolled. */
  roll?: DiceRoll;
}

const GAP = getSpace(2.5);
const MAX_DIE_SIZE = 100;
const MAX_DICE_PER_ROW = 5;
const TUMBLE_DURATION_MS = 520;
const TUMBLE_STAGGER_MS = 35;
const BOUNCE_HEIGHT = 22;
const RESTING_ANGLES_DEG = [-7, 4, -2, 6, -4];

export function DiceTray({ selection: { dieType, diceCount }, roll }: DiceTrayProps): ReactElement {
  const availableWidth = useWindowDimensions().width - GUTTER * 2;
  const columnCount = Math.ceil(diceCount / Math.ceil(diceCount / MAX_DICE_PER_ROW));
  const rowCount = Math.ceil(diceCount / columnCount);
  // Two rows take little more height than one, so that the controls below barely move.
  const cellSize = Math.floor(
    Math.min(availableWidth / columnCount, (MAX_DIE_SIZE + GAP) / Math.sqrt(rowCount)),
  );
  const values = roll?.values ?? new Array<number>(diceCount).fill(getSideCount(dieType));
  return (
    <Row
      aria-hidden
      justify="center"
      wrap
      style={[styles.tray, { width: cellSize * columnCount }, !roll && styles.unrolled]}
    >
      {values.map((value, index) => (
        <TumblingDie key={index} index={index} sequenceNumber={roll?.sequenceNumber}>
          <Die dieType={dieType} value={value} size={cellSize - GAP} />
        </TumblingDie>
      ))}
    </Row>
  );
}

interface TumblingDieProps {
  index: number;
  sequenceNumber: number | undefined;
  children: ReactNode;
}

function TumblingDie({ index, sequenceNumber, children }: TumblingDieProps): ReactElement {
  /** Falls from 1 to 0 during a tumble. */
  const remaining = useSharedValue(0);
  const shownSequenceNumber = useRef(sequenceNumber);

  useEffect(() => {
    if (sequenceNumber === undefined || sequenceNumber === shownSequenceNumber.current) return;
    shownSequenceNumber.current = sequenceNumber;
    const duration = TUMBLE_DURATION_MS + index * TUMBLE_STAGGER_MS;
    remaining.set(1);
    remaining.set(withTiming(0, { duration, easing: Easing.out(Easing.quad) }));
  }, [sequenceNumber, index, remaining]);

  const restingAngle = RESTING_ANGLES_DEG[index % RESTING_ANGLES_DEG.length] ?? 0;
  const spinAngle = index % 2 === 0 ? -540 : 540;
  const tumble = useAnimatedStyle(() => {
    const amount = remaining.get();
    return {
      transform: [
        { translateY: -Math.abs(Math.sin(amount * Math.PI * 2)) * BOUNCE_HEIGHT * amount },
        { rotate: `${restingAngle + spinAngle * amount}deg` },
        { scale: 1 - 0.3 * amount },
      ],
    };
  });
  return <Animated.View style={[styles.die, tumble]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  tray: { minHeight: 140, alignContent: "center" },
  unrolled: { opacity: 0.45 },
  die: { margin: GAP / 2 },
});
