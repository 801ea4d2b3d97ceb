import { TextInput } from "react-native";

import type { DateTimeInputProps } from "@/services/types";

/** Takes an ISO 8601 string through `fireEvent.changeText`. */
export function FakeDateTimeInput({ value, accessibilityLabel, onChange }: DateTimeInputProps) {
  return (
    <TextInput
      accessibilityLabel={accessibilityLabel}
      value={value.toISOString()}
      onChangeText={(text) => onChange(new Date(text))}
    />
  );
}
