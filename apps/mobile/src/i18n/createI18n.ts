// Hermes has no Intl.PluralRules, which i18next needs for plurals and ordinals.
import "intl-pluralrules";

import { createInstance, type i18n } from "i18next";

import type { Preferences } from "@/storage/preferences";

import { en } from "./en";
import { es } from "./es";
import type { Language } from "./types";

const LANGUAGES: Language[] = ["en", "es"];

/**
 * The locale to show. A device tag in the chosen language is kept whole, so that dates and numbers
 * follow its region.
 */
export function resolveLocale(preference: Preferences["language"], deviceTags: string[]): string {
  const languages: string[] = preference === "system" ? LANGUAGES : [preference];
  const deviceTag = deviceTags.find((tag) => languages.includes(tag.split("-")[0] ?? ""));
  return deviceTag ?? (preference === "system" ? "en" : preference);
}

export function getLanguage(instance: i18n): Language {
  return instance.resolvedLanguage === "es" ? "es" : "en";
}

export function createI18n(locale: string): i18n {
  const instance = createInstance();
  void instance.init({
    lng: locale,
    fallbackLng: "en",
    resources: { en: { translation: en }, es: { translation: es } },
    initAsync: false,
    // React Native renders text, never HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
