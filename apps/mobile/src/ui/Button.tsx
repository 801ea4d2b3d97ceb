import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native";

import {
  type ColorName,
  createThemedStyles,
  getSpace,
  MIN_TOUCH_SIZE,
  RADIUS,
  useColors,
} from "@/theme";

import { Icon, type LucideIcon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ButtonVariant = "primary" | "secondary" | "destructive" | "link";

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: "primaryText",
  secondary: "text",
  destructive: "negative",
  link: "accentText",
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={colors[labelColor]} />}
      {!isLoading && icon && <Icon icon={icon} size={18} color={labelColor} />}
      <Text variant={variant === "link" ? "label" : "button"} color={labelColor} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: getSpace(2),
    paddingHorizontal: getSpace(4),
    paddingVertical: getSpace(2),
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  primary: { backgroundColor: colors.primary, borderColor: colors.accent },
  secondary: { borderColor: colors.border },
  destructive: { borderColor: colors.negative },
  link: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 0, borderWidth: 0 },
}));
