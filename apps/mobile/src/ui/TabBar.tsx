import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles, fonts, getSpace } from "@/theme";

import { Icon, type LucideIcon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface Tab {
  name: string;
  label: string;
  icon: LucideIcon;
}

interface TabBarProps {
  tabs: readonly Tab[];
  selectedName: string | undefined;
  onSelect(name: string): void;
}

export function TabBar({ tabs, selectedName, onSelect }: TabBarProps): ReactElement {
  const styles = useStyles();
  const bottomInset = { paddingBottom: Math.max(useSafeAreaInsets().bottom, getSpace(2)) };
  return (
    <Row role="tablist" style={[styles.bar, bottomInset]}>
      {tabs.map(({ name, label, icon }) => {
        const isSelected = name === selectedName;
        const color = isSelected ? "accentText" : "textMuted";
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(name)}
            style={styles.tab}
          >
            <Icon icon={icon} size={22} color={color} />
            <Text
              color={color}
              allowFontScaling={false}
              numberOfLines={1}
              style={[styles.label, isSelected && styles.selectedLabel]}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingHorizontal: getSpace(1),
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: { flexGrow: 1, minHeight: 50, alignItems: "center", gap: 2, paddingTop: getSpace(2.5) },
  label: { fontSize: 11, lineHeight: 16 },
  selectedLabel: { fontFamily: fonts.monoMedium },
}));
