import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { type ColorName, createThemedStyles, getSpace } from "@/theme";

import { Column } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  onPress?(): void;
  /** Replaces the row's own text for screen readers. */
  accessibilityLabel?: string;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  isDisabled?: boolean;
  hasDivider?: boolean;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  children,
  onPress,
  accessibilityLabel,
  isChecked,
  isDisabled,
  hasDivider = true,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const style = [styles.row, hasDivider && styles.divider];
  const content = (
    <>
      {leading}
      <Column gap={0.5} fill>
        <Text variant="itemTitle" color={titleColor}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
        {children}
      </Column>
      {trailing}
    </>
  );
  if (!onPress) {
    return (
      <View
        accessible={accessibilityLabel !== undefined}
        aria-label={accessibilityLabel}
        style={style}
      >
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={isChecked === undefined ? "button" : "checkbox"}
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: getSpace(3),
    paddingVertical: getSpace(2.5),
  },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
}));
