import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/ui/Button";
import { Section } from "@/ui/Section";

const INITIAL_ITEM_COUNT = 5;
const PAGE_SIZE = 20;

interface ExpandableSectionProps<Item> {
  title: string;
  items: readonly Item[];
  /** The element needs a `key`. */
  renderItem(item: Item): ReactElement;
}

/** Mounts a few rows at a time, since a league can have hundreds of games or players. */
export function ExpandableSection<Item>({
  title,
  items,
  renderItem,
}: ExpandableSectionProps<Item>): ReactElement | null {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT);
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button
          variant="link"
          label={t("players.showMore")}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
