import type { ReactElement } from "react";
import { Switch } from "react-native";

import { medalColors, themeColors, useColors } from "@/theme";

import { ListRow } from "./ListRow";

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
}

// react-native-web reads the second name while the switch is on.
const THUMB_COLORS = {
  thumbColor: themeColors.light.surface,
  activeThumbColor: themeColors.light.surface,
};

export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      title={label}
      subtitle={description}
      trailing={
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: medalColors[1], true: colors.accent }}
          {...THUMB_COLORS}
        />
      }
    />
  );
}
