import { zodResolver } from "@hookform/resolvers/zod";
import {
  MAX_LEAGUE_DESCRIPTION_LENGTH,
  MAX_LEAGUE_NAME_LENGTH,
  MIN_LEAGUE_NAME_LENGTH,
} from "@palmares/core";
import type { TFunction } from "i18next";
import type { ReactElement, ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Button } from "@/ui/Button";
import { FormTextField } from "@/ui/FormTextField";
import { Heading } from "@/ui/Heading";
import { Screen } from "@/ui/Screen";
import { TopBar } from "@/ui/TopBar";

import { createPlayerNameSchema } from "../members/playerNameSchema";
import { useDiscardGuard } from "../navigation/useDiscardGuard";
import { useGoBack } from "../navigation/useGoBack";
import { useSubmitOnce } from "../navigation/useSubmitOnce";

export interface LeagueFormValues {
  name: string;
  description: string;
  ownerName: string;
}

interface LeagueFormProps {
  title: string;
  submitLabel: string;
  initialValues: LeagueFormValues;
  /** With no account there is no display name, so the form asks for one. */
  hasOwnerNameField?: boolean;
  /** Returns false when the save failed. */
  onSave(values: LeagueFormValues): boolean;
  onSaved?(): void;
  /** Shown above the fields. */
  introduction?: ReactNode;
  children?: ReactNode;
}

function createLeagueSchema(
  t: TFunction,
  hasOwnerNameField: boolean,
): z.ZodType<LeagueFormValues, LeagueFormValues> {
  const nameError = t("leagues.form.nameLength", {
    min: MIN_LEAGUE_NAME_LENGTH,
    max: MAX_LEAGUE_NAME_LENGTH,
  });
  const descriptionError = t("leagues.form.descriptionLength", {
    max: MAX_LEAGUE_DESCRIPTION_LENGTH,
  });
  return z.object({
    name: z
      .string()
      .trim()
      // The server counts code points, so a single emoji is one character and not two.
      .refine((name) => [...name].length >= MIN_LEAGUE_NAME_LENGTH, nameError)
      .refine((name) => [...name].length <= MAX_LEAGUE_NAME_LENGTH, nameError),
    description: z.string().trim().max(MAX_LEAGUE_DESCRIPTION_LENGTH, descriptionError),
    ownerName: hasOwnerNameField ? createPlayerNameSchema(t) : z.string(),
  });
}

export function LeagueForm({
  title,
  submitLabel,
  initialValues,
  hasOwnerNameField = false,
  onSave,
  onSaved,
  introduction,
  children,
}: LeagueFormProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack("/leagues");
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createLeagueSchema(t, hasOwnerNameField)),
    defaultValues: initialValues,
  });
  const { discardDialog, leaveForm } = useDiscardGuard(formState.isDirty);
  const saveLeague = useSubmitOnce((values: LeagueFormValues) => {
    const isSaved = onSave(values);
    if (isSaved && onSaved) leaveForm(onSaved);
    return isSaved;
  });

  return (
    <Screen
      header={<TopBar backLabel={t("common.cancel")} hasBackIcon={false} onBack={goBack} />}
      footer={<Button label={submitLabel} onPress={handleSubmit(saveLeague)} />}
    >
      <Heading title={title} />
      {introduction}
      <FormTextField
        control={control}
        name="name"
        label={t("leagues.form.name")}
        placeholder={t("leagues.form.namePlaceholder")}
        autoFocus={!introduction}
        autoCapitalize="words"
      />
      {hasOwnerNameField && (
        <FormTextField
          control={control}
          name="ownerName"
          label={t("members.name.ownLabel")}
          autoCapitalize="words"
          autoComplete="given-name"
        />
      )}
      <FormTextField
        control={control}
        name="description"
        label={t("leagues.form.description")}
        placeholder={t("leagues.form.descriptionPlaceholder")}
        multiline
      />
      {children}
      {discardDialog}
    </Screen>
  );
}
