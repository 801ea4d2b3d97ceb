import type { GameFields } from "@palmares/api-schema";
import Dices from "lucide-react-native/icons/dices";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { GameSearch } from "@/features/games/GameSearch";
import { useCurrentLeague } from "@/features/league-home/useCurrentLeague";
import { Button } from "@/ui/Button";
import { Sheet } from "@/ui/Sheet";

interface RoundGameSheetProps {
  isOpen: boolean;
  onClose(): void;
  /** Null for a round that takes any game. */
  onSelect(game: GameFields | null): void;
}

export function RoundGameSheet({ isOpen, onClose, onSelect }: RoundGameSheetProps): ReactElement {
  const { t } = useTranslation();
  const { replay } = useCurrentLeague();
  return (
    <Sheet
      title={t("championships.form.chooseGame")}
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon={Dices}
          label={t("championships.round.anyGame")}
          onPress={() => onSelect(null)}
        />
      }
    >
      <GameSearch replay={replay} onSelect={onSelect} />
    </Sheet>
  );
}
