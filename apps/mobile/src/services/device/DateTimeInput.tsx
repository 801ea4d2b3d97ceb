import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";
import { Platform, Pressable, Text } from "react-native";

import { createThemedStyles, getSpace, RADIUS, textStyles, useColors, useThemeName } from "@/theme";

import type { DateTimeInputProps } from "../types";

function IosDateTimeInput({ onChange, ...props }: DateTimeInputProps): ReactElement {
  return (
    <DateTimePicker
      {...props}
      display="compact"
      accentColor={useColors().accentText}
      themeVariant={useThemeName()}
      style={useStyles().iosPicker}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Android has no combined picker, so the time dialog follows the date dialog. */
function openAndroidDialogs({ mode, value, maximumDate, onChange }: DateTimeInputProps): void {
  DateTimePickerAndroid.open({
    mode: "date",
    value,
    maximumDate,
    onValueChange(_dateEvent, date) {
      onChange(date);
      if (mode === "date") return;
      DateTimePickerAndroid.open({
        mode: "time",
        value: date,
        onValueChange: (_timeEvent, dateTime) => onChange(dateTime),
      });
    },
  });
}

function AndroidDateTimeInput(props: DateTimeInputProps): ReactElement {
  const styles = useStyles();
  const text = props.value.toLocaleString(props.locale, {
    day: "numeric",
    month: "short",
    year: "numeric",
    ...(props.mode === "datetime" && { hour: "numeric", minute: "2-digit" }),
  });
  return (
    <Pressable
      role="button"
      aria-label={props.accessibilityLabel}
      aria-valuetext={text}
      onPress={() => openAndroidDialogs(props)}
      style={({ pressed }) => [styles.field, pressed && styles.pressed]}
    >
      <Text style={styles.text}>{text}</Text>
    </Pressable>
  );
}

export function DateTimeInput(props: DateTimeInputProps): ReactElement {
  const { maximumDate, onChange } = props;
  const PlatformInput = Platform.OS === "ios" ? IosDateTimeInput : AndroidDateTimeInput;
  return (
    <PlatformInput
      {...props}
      // Android's time dialog has no maximum.
      onChange={(date) => onChange(maximumDate && date > maximumDate ? maximumDate : date)}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  iosPicker: { alignSelf: "flex-start" },
  field: {
    minHeight: 52,
    justifyContent: "center",
    paddingHorizontal: getSpace(4),
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  pressed: { borderColor: colors.accent },
  text: { ...textStyles.body, color: colors.text },
}));
