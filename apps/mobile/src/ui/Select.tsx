import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { Dropdown } from "react-native-element-dropdown";

import {
  createThemedStyles,
  getSpace,
  GUTTER,
  MIN_TOUCH_SIZE,
  RADIUS,
  textStyles,
  useColors,
} from "@/theme";

import { Icon } from "./Icon";
import { useUiLabels } from "./labels";
import { Text } from "./Text";

interface SelectProps<Value> {
  label: string;
  /** No `value` may be the empty string. */
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  /** A `pill` is a compact filter; a `field` belongs in a form. */
  variant?: "pill" | "field";
  style?: StyleProp<ViewStyle>;
}

const SEARCH_THRESHOLD = 10;

export function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
  variant = "field",
  style,
}: SelectProps<Value>): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const labels = useUiLabels();
  const selectedLabel = options.find((option) => option.value === value)?.label ?? "";
  // Dropdown has no intrinsic width, so it is an invisible layer over this face.
  return (
    <View style={[styles.face, styles[variant], style]}>
      <Text aria-hidden variant={variant === "pill" ? "caption" : "itemTitle"} numberOfLines={1}>
        {selectedLabel}
      </Text>
      <Icon icon={ChevronDown} size={16} color="text" />
      <Dropdown
        accessibilityLabel={`${label}: ${selectedLabel}`}
        // Dropdown writes an index into each item, so it gets copies.
        data={options.map((option) => ({ ...option }))}
        value={value}
        labelField="label"
        valueField="value"
        onChange={(option: { value: Value }) => onChange(option.value)}
        mode="modal"
        autoScroll={false}
        search={options.length > SEARCH_THRESHOLD}
        searchPlaceholder={labels.search}
        searchPlaceholderTextColor={colors.textMuted}
        iconColor={colors.textMuted}
        activeColor={colors.accentBackground}
        backgroundColor={colors.backdrop}
        style={styles.trigger}
        selectedTextStyle={styles.triggerText}
        selectedTextProps={{ "aria-hidden": true, numberOfLines: 1 }}
        renderRightIcon={() => null}
        containerStyle={styles.list}
        inputSearchStyle={styles.search}
        renderItem={(option: { label: string }) => (
          <Text variant="itemTitle" style={styles.option}>
            {option.label}
          </Text>
        )}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  face: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: getSpace(1.5),
    paddingHorizontal: getSpace(3.5),
    borderWidth: 1,
    borderColor: colors.border,
  },
  pill: { minHeight: MIN_TOUCH_SIZE, maxWidth: 220, borderRadius: MIN_TOUCH_SIZE / 2 },
  field: { minHeight: 52, borderRadius: RADIUS, backgroundColor: colors.surface },
  trigger: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0 },
  triggerText: { color: "transparent", height: 50 },
  list: {
    width: 320 - GUTTER * 2,
    maxHeight: 420,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  search: {
    fontFamily: textStyles.body.fontFamily,
    color: colors.text,
    borderColor: colors.border,
    borderRadius: RADIUS,
  },
  option: { paddingHorizontal: getSpace(4), paddingVertical: getSpace(3) },
}));
