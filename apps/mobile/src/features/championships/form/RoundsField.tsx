import type { GameFields } from "@palmares/api-schema";
import { MAX_ROUND_COUNT } from "@palmares/core";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useFieldArray, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useServices } from "@/services/context";
import { Button } from "@/ui/Button";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";

import {
  type ChampionshipFormValues,
  createRoundValues,
  type RoundValues,
} from "./championshipForm";
import { RoundField } from "./RoundField";
import { RoundGameSheet } from "./RoundGameSheet";

interface RoundsFieldProps {
  form: UseFormReturn<ChampionshipFormValues>;
  /** Returns false, having said why, when `rounds` would leave a match without its round. */
  checkRounds(rounds: RoundValues[]): boolean;
}

export function RoundsField({ form, checkRounds }: RoundsFieldProps): ReactElement {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { control, getValues, setValue } = form;
  const { fields, append, remove } = useFieldArray({ control, name: "rounds" });
  const [gameRoundIndex, setGameRoundIndex] = useState<number | null>(null);

  function removeRound(removedIndex: number): void {
    const rounds = getValues("rounds").filter((_, index) => index !== removedIndex);
    if (checkRounds(rounds)) remove(removedIndex);
  }

  function selectGame(game: GameFields | null): void {
    if (gameRoundIndex === null) return;
    const rounds = getValues("rounds").map((round, index) =>
      index === gameRoundIndex ? { ...round, game } : round,
    );
    if (checkRounds(rounds)) setValue(`rounds.${gameRoundIndex}.game`, game, { shouldDirty: true });
    setGameRoundIndex(null);
  }

  return (
    <Section title={t("championships.round.sectionTitle")} gap={2}>
      {fields.map((field, index) => (
        <RoundField
          key={field.id}
          control={control}
          index={index}
          canRemove={fields.length > 1}
          onChooseGame={() => setGameRoundIndex(index)}
          onRemove={() => removeRound(index)}
        />
      ))}
      {fields.length < MAX_ROUND_COUNT ? (
        <Button
          variant="secondary"
          icon={Plus}
          label={t("championships.round.add")}
          onPress={() => append(createRoundValues(createId()), { shouldFocus: false })}
        />
      ) : (
        <Text variant="caption" color="textMuted">
          {t("championships.round.limit", { max: MAX_ROUND_COUNT })}
        </Text>
      )}
      <RoundGameSheet
        isOpen={gameRoundIndex !== null}
        onClose={() => setGameRoundIndex(null)}
        onSelect={selectGame}
      />
    </Section>
  );
}
