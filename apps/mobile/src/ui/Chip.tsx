import type { ReactElement } from "react";

import { createThemedStyles, getSpace, MIN_TOUCH_SIZE } from "@/theme";

import { Icon, type LucideIcon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  isSelected?: boolean;
  isDisabled?: boolean;
  role?: "button" | "radio" | "checkbox";
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected = false,
  isDisabled,
  role = "button",
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? "accentText" : "text";
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === "button" ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant="caption" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ChipGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  /** Not called for a press on the selected option. */
  onChange(value: Value): void;
  isCentered?: boolean;
}

/** A choice of one among a few options. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isCentered = false,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap={2}
      justify={isCentered ? "center" : undefined}
      wrap
      style={useStyles().group}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => option.value !== value && onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { maxWidth: "100%" },
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: getSpace(1.5),
    paddingHorizontal: getSpace(3.5),
    paddingVertical: getSpace(1),
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentBackground },
}));
