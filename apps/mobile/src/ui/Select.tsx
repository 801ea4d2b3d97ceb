import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactElement, useState } from "react";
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
import { Column } from "./Layout";
import { ListRow } from "./ListRow";
import { Sheet } from "./Sheet";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useIsVoiceOverOn } from "./voiceOver";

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
  variant = "field",
  style,
  ...props
}: SelectProps<Value>): ReactElement {
  const styles = useStyles();
  // Dropdown wraps its list in one accessibility element, which hides the options from VoiceOver.
  const Picker = useIsVoiceOverOn() ? SheetPicker : DropdownPicker;
  const selectedLabel = props.options.find(({ value }) => value === props.value)?.label ?? "";
  // Dropdown has no intrinsic width, so the picker is an invisible layer over this face.
  return (
    <View style={[styles.face, styles[variant], style]}>
      <Text aria-hidden variant={variant === "pill" ? "caption" : "itemTitle"} numberOfLines={1}>
        {selectedLabel}
      </Text>
      <Icon icon={ChevronDown} size={16} color="text" />
      <Picker {...props} accessibilityLabel={`${props.label}: ${selectedLabel}`} />
    </View>
  );
}

type PickerProps<Value> = Omit<SelectProps<Value>, "variant" | "style"> & {
  accessibilityLabel: string;
};

function SheetPicker<Value extends string>(props: PickerProps<Value>): ReactElement {
  const { label, accessibilityLabel, options, value, onChange } = props;
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <View style={styles.trigger}>
      <Touchable
        aria-label={accessibilityLabel}
        onPress={() => setIsOpen(true)}
        style={styles.trigger}
      />
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Column>
          {options.map((option) => (
            <ListRow
              key={option.value}
              title={option.label}
              isChecked={option.value === value}
              onPress={() => selectOption(option.value)}
            />
          ))}
        </Column>
      </Sheet>
    </View>
  );
}

function DropdownPicker<Value extends string>(props: PickerProps<Value>): ReactElement {
  const { accessibilityLabel, options, value, onChange } = props;
  const styles = useStyles();
  const colors = useColors();
  const labels = useUiLabels();
  return (
    <Dropdown
      accessibilityLabel={accessibilityLabel}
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
