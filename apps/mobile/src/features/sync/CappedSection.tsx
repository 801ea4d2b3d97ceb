import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getSpace } from "@/theme";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";

/** An import can queue tens of thousands of changes. */
const MAX_ITEM_COUNT = 20;

interface CappedSectionProps<Item> {
  title: string;
  items: readonly Item[];
  renderItem(item: Item): ReactElement;
  gap?: number;
}

/** The first items under a title, then a count of the rest. With no items it renders nothing. */
export function CappedSection<Item>({
  title,
  items,
  renderItem,
  gap,
}: CappedSectionProps<Item>): ReactElement | null {
  const { t } = useTranslation();
  if (items.length === 0) return null;
  return (
    <Section title={title} gap={gap}>
      {items.slice(0, MAX_ITEM_COUNT).map(renderItem)}
      {items.length > MAX_ITEM_COUNT && (
        <Text variant="caption" color="textMuted" style={styles.more}>
          {t("sync.moreWaiting", { moreCount: items.length - MAX_ITEM_COUNT })}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ more: { paddingTop: getSpace(3) } });
