import { resolveLocale } from "@/i18n/createI18n";
import { en } from "@/i18n/en";
import { es } from "@/i18n/es";

import openApi from "../../../api/openapi.json";

function listPlaceholders(section, prefix = "") {
  return Object.entries(section).flatMap(([key, value]) => {
    if (typeof value !== "string") return listPlaceholders(value, `${prefix}${key}.`);
    const names = [...value.matchAll(/\{\{(\w+)/g)].map(([, name]) => name);
    return `${prefix}${key}: ${[...new Set(names)].sort().join()}`;
  });
}

test("Spanish has the keys and placeholders of English", () => {
  expect(listPlaceholders(es).sort()).toEqual(listPlaceholders(en).sort());
});

test("every error code of the server has a text", () => {
  expect(Object.keys(en.errors)).toEqual(
    expect.arrayContaining(openApi.components.schemas.ErrorCode.enum),
  );
});

test.each([
  ["system", ["es-MX", "en-US"], "es-MX"],
  ["system", ["ca-ES", "es-ES"], "es-ES"],
  ["system", ["fr-FR"], "en"],
  ["en", ["es-MX", "en-GB"], "en-GB"],
  ["es", ["en-US"], "es"],
])("the preference %s on a device with %j gives %s", (preference, deviceTags, expectedLocale) => {
  expect(resolveLocale(preference, deviceTags)).toBe(expectedLocale);
});
