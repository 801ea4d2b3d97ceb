import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { type ColorName, MIN_TOUCH_SIZE } from "@/theme";

import { Icon, type LucideIcon } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon icon={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
