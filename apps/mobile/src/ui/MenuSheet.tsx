import type { ReactElement } from "react";

import { Column } from "./Layout";
import { type MenuItem, MenuRow } from "./MenuRow";
import { runAfterSheetCloses, Sheet } from "./Sheet";

interface MenuSheetProps {
  title: string;
  isOpen: boolean;
  onClose(): void;
  /** `false` entries are left out, so that an item can be written as `condition && item`. */
  items: (MenuItem | false)[];
}

/** A list of actions. The sheet closes before the chosen one runs. */
export function MenuSheet({ title, isOpen, onClose, items }: MenuSheetProps): ReactElement {
  function selectItem(item: MenuItem): void {
    onClose();
    runAfterSheetCloses(item.onPress);
  }

  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <Column>
        {items.map(
          (item, index) =>
            item && <MenuRow key={index} {...item} onPress={() => selectItem(item)} />,
        )}
      </Column>
    </Sheet>
  );
}
