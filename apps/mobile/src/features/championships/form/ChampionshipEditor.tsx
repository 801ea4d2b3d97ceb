import { zodResolver } from "@hookform/resolvers/zod";
import type { Championship } from "@palmares/api-schema";
import { canReplaceRounds, getChampionshipTable, MAX_TITLE_LENGTH } from "@palmares/core";
import { useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useCurrentLeague } from "@/features/league-home/useCurrentLeague";
import { useSaveLeagueChanges } from "@/features/league-home/useSaveLeagueChanges";
import { useDiscardGuard } from "@/features/navigation/useDiscardGuard";
import { useSubmitOnce } from "@/features/navigation/useSubmitOnce";
import { getLocalDay } from "@/i18n/format";
import { useServices } from "@/services/context";
import { Button } from "@/ui/Button";
import { FormTextField } from "@/ui/FormTextField";
import { Heading } from "@/ui/Heading";
import { Screen } from "@/ui/Screen";
import { useToast } from "@/ui/Toast";
import { TopBar } from "@/ui/TopBar";

import { BestRoundsField } from "./BestRoundsField";
import {
  buildChampionshipFields,
  buildNewGameChanges,
  type ChampionshipFormValues,
  createChampionshipSchema,
  createDefaultValues,
  getStoredValues,
  type RoundValues,
} from "./championshipForm";
import { PointsField } from "./PointsField";
import { RoundsField } from "./RoundsField";
import { StartDateField } from "./StartDateField";

interface ChampionshipEditorProps {
  /** Undefined for a new championship. */
  championship: Championship | undefined;
  onClose(): void;
}

export function ChampionshipEditor({
  championship,
  onClose,
}: ChampionshipEditorProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const showToast = useToast();
  const { createId, getTime } = useServices();
  const { records, replay, gamesById } = useCurrentLeague();
  const saveChanges = useSaveLeagueChanges();
  const [baseChangeId] = useState(championship?.lastChangeId ?? null);
  const [defaultValues] = useState(() =>
    championship
      ? getStoredValues(t, championship, gamesById)
      : createDefaultValues(getLocalDay(new Date(getTime())), createId),
  );
  const form = useForm({ resolver: zodResolver(createChampionshipSchema(t)), defaultValues });
  const { control, handleSubmit } = form;
  const { discardDialog, leaveForm } = useDiscardGuard(useFormState({ control }).isDirty);

  function checkRounds(rounds: RoundValues[]): boolean {
    const storedRounds = championship ? getChampionshipTable(replay, championship).rounds : [];
    const newRounds = rounds.map(({ roundId, game }) => ({
      id: roundId,
      gameId: game?.id ?? null,
    }));
    const isAllowed = canReplaceRounds(storedRounds, newRounds);
    if (!isAllowed) showToast(t("errors.round_has_matches"));
    return isAllowed;
  }

  const saveChampionship = useSubmitOnce((values: ChampionshipFormValues) => {
    // A match may have reached a round since the form opened.
    if (!checkRounds(values.rounds)) return false;
    const identity = championship ?? {
      id: createId(),
      createdAt: new Date(getTime()).toISOString(),
    };
    const record = buildChampionshipFields(t, values, identity);
    const isSaved = saveChanges([
      ...buildNewGameChanges(values.rounds, gamesById),
      { type: "championship.save", record, baseChangeId },
    ]);
    if (!isSaved) return false;
    const openDraft = (): void =>
      router.replace(`/league/${records.league.id}/championship/${record.id}`);
    leaveForm(championship ? onClose : openDraft);
    return true;
  });

  return (
    <Screen
      header={<TopBar backLabel={t("common.cancel")} hasBackIcon={false} onBack={onClose} />}
      footer={
        <Button
          label={t(championship ? "common.save" : "championships.form.submit")}
          onPress={() => void handleSubmit(saveChampionship)()}
        />
      }
    >
      <Heading title={t(championship ? "championships.edit" : "championships.create")} />
      <FormTextField
        control={control}
        name="name"
        label={t("championships.form.name")}
        placeholder={t("championships.form.namePlaceholder")}
        hint={championship ? undefined : t("championships.form.nameHint")}
        maxLength={MAX_TITLE_LENGTH}
        autoCapitalize="words"
        autoFocus={!championship}
      />
      <StartDateField control={control} />
      <RoundsField form={form} checkRounds={checkRounds} />
      <PointsField control={control} />
      <BestRoundsField control={control} />
      {discardDialog}
    </Screen>
  );
}
