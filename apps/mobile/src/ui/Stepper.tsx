import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { createThemedStyles, getSpace, RADIUS } from "@/theme";

import { IconButton } from "./IconButton";
import { Row } from "./Layout";
import { Text } from "./Text";

interface StepperProps {
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
  /** The value in words, such as "3 dice". */
  valueLabel: string;
  decrementLabel: string;
  incrementLabel: string;
  style?: StyleProp<ViewStyle>;
}

export function Stepper({
  value,
  min,
  max,
  onChange,
  valueLabel,
  decrementLabel,
  incrementLabel,
  style,
}: StepperProps): ReactElement {
  const styles = useStyles();
  return (
    <Row justify="space-between" style={[styles.stepper, style]}>
      <IconButton
        icon={Minus}
        color="text"
        label={decrementLabel}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="itemTitle" align="center" aria-live="polite">
        {valueLabel}
      </Text>
      <IconButton
        icon={Plus}
        color="text"
        label={incrementLabel}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    minHeight: 52,
    paddingHorizontal: getSpace(1),
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
