import type { ReactElement } from "react";

import { Section } from "@/ui/Section";

import { usePagedItems } from "./usePagedItems";

const INITIAL_ITEM_COUNT = 5;

interface ExpandableSectionProps<Item> {
  title: string;
  items: readonly Item[];
  /** The element needs a `key`. */
  renderItem(item: Item): ReactElement;
}

export function ExpandableSection<Item>({
  title,
  items,
  renderItem,
}: ExpandableSectionProps<Item>): ReactElement | null {
  const { visibleItems, showMoreButton } = usePagedItems(items, INITIAL_ITEM_COUNT);
  if (items.length === 0) return null;

  return (
    <Section title={title}>
      {visibleItems.map(renderItem)}
      {showMoreButton}
    </Section>
  );
}
