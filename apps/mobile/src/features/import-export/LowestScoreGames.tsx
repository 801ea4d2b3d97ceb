import { getScoreRankedGames } from "@palmares/core/import-export";
import { FlashList } from "@shopify/flash-list";
import ArrowDown01 from "lucide-react-native/icons/arrow-down-0-1";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "@/i18n/format";
import { Button } from "@/ui/Button";
import { CheckMark } from "@/ui/CheckMark";
import { ListRow } from "@/ui/ListRow";
import { MenuRow } from "@/ui/MenuRow";
import { Sheet } from "@/ui/Sheet";

import type { MappingProps } from "./ColumnQuestions";

/** Shown only when scores decide the finishing order. */
export function LowestScoreGames({ table, mapping, onChange }: MappingProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatList } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const { roles, gameName, lowestScoreGames } = mapping;
  const games = [...getScoreRankedGames(table, { roles, gameName })].map(([key, name]) => ({
    key,
    name,
    isChecked: lowestScoreGames.includes(key),
  }));
  if (games.length === 0) return null;

  function toggleGame(key: string, isChecked: boolean): void {
    const otherKeys = lowestScoreGames.filter((otherKey) => otherKey !== key);
    onChange({ ...mapping, lowestScoreGames: isChecked ? otherKeys : [...otherKeys, key] });
  }

  const title = t("importExport.columns.lowestScore");
  const checkedNames = games.filter(({ isChecked }) => isChecked).map(({ name }) => name);
  return (
    <>
      <MenuRow
        icon={ArrowDown01}
        label={title}
        description={formatList(checkedNames) || t("importExport.columns.lowestScoreNone")}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        isScrollable={false}
        footer={<Button label={t("common.done")} onPress={() => setIsOpen(false)} />}
      >
        <FlashList
          data={games}
          keyExtractor={({ key }) => key}
          renderItem={({ item: { key, name, isChecked } }) => (
            <ListRow
              title={name}
              isChecked={isChecked}
              trailing={<CheckMark isChecked={isChecked} />}
              onPress={() => toggleGame(key, isChecked)}
            />
          )}
        />
      </Sheet>
    </>
  );
}
