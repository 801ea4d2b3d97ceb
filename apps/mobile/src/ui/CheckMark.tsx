import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles } from "@/theme";

import { Icon } from "./Icon";

const SIZE = 28;

export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isChecked && styles.checked]}>
      {isChecked && <Icon icon={Check} size={18} color="primaryText" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: {
    width: SIZE,
    height: SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: SIZE / 2,
    borderWidth: 1,
    borderColor: colors.textMuted,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.primary },
}));
