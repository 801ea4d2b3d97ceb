import path from "node:path";

import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import { createI18n } from "@/i18n/createI18n";

import { test as deviceTest } from "./fixtures";
import { scaleText } from "./scaleText";
import { ROOT_DIRECTORY } from "./settings";

/** Long enough for layout callbacks and image fades, which have no event to wait for. */
const SETTLE_DELAY_MS = 350;

interface Fixtures {
  /** Translates into the variant's language, so that one locator serves every variant. */
  t: TFunction;
  /** Writes screenshots/<variant>/<name>.png. */
  capture(name: string, device?: Page): Promise<void>;
}

async function waitForAssets(page: Page): Promise<void> {
  await page.waitForFunction(
    () =>
      document.fonts.status === "loaded" && [...document.images].every((image) => image.complete),
  );
}

export const test = deviceTest.extend<Fixtures>({
  t: async ({ locale }, use) => {
    await use(createI18n(locale ?? "en").t);
  },

  capture: async ({ page, fontScale }, use, { project }) => {
    await use(async (name, device = page) => {
      await waitForAssets(device);
      if (fontScale !== 1) await device.evaluate(scaleText, fontScale);
      await device.waitForTimeout(SETTLE_DELAY_MS);
      await device.screenshot({
        path: path.join(ROOT_DIRECTORY, "screenshots", project.name, `${name}.png`),
      });
    });
  },
});

export { expect } from "./fixtures";
