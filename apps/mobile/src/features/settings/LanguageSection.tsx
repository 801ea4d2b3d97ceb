import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { unwrapResponse, useApi } from "@/api";
import { getLanguage, resolveLocale } from "@/i18n/createI18n";
import { useServices } from "@/services/context";
import type { Preferences } from "@/storage/preferences";
import { useAccount } from "@/sync";
import { ChipGroup } from "@/ui/Chip";
import { Section } from "@/ui/Section";

import { usePreference } from "./usePreference";
import { useUserRequest } from "./useUserRequest";

const LANGUAGE_OPTIONS = ["system", "en", "es"] as const;

export function LanguageSection(): ReactElement {
  const { t, i18n } = useTranslation();
  const services = useServices();
  const api = useApi();
  const { status } = useAccount();
  const [language, setLanguage] = usePreference("language");
  // A failure needs no message: each sign-in request also carries the app's language.
  const localeUpdate = useUserRequest<void>(() =>
    unwrapResponse(api.PATCH("/me", { body: { locale: getLanguage(i18n) } })),
  );

  async function changeLanguage(nextLanguage: Preferences["language"]): Promise<void> {
    setLanguage(nextLanguage);
    await i18n.changeLanguage(resolveLocale(nextLanguage, services.getLanguageTags()));
    if (status === "signedIn") localeUpdate.mutate();
  }

  return (
    <Section title={t("settings.language.title")} gap={2}>
      <ChipGroup
        label={t("settings.language.title")}
        options={LANGUAGE_OPTIONS.map((value) => ({
          value,
          label: t(`settings.language.${value}`),
        }))}
        value={language}
        onChange={changeLanguage}
      />
    </Section>
  );
}
