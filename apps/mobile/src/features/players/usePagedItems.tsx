import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/ui/Button";

const PAGE_SIZE = 20;

interface PagedItems<Item> {
  visibleItems: readonly Item[];
  /** Null once every item is visible. */
  showMoreButton: ReactElement | null;
}

/** Mounts a few rows at a time, since a league can have hundreds of games or players. */
export function usePagedItems<Item>(
  items: readonly Item[],
  initialCount = PAGE_SIZE,
): PagedItems<Item> {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const showMoreButton =
    items.length > visibleCount ? (
      <Button
        variant="link"
        label={t("players.showMore")}
        onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
      />
    ) : null;
  return { visibleItems: items.slice(0, visibleCount), showMoreButton };
}
