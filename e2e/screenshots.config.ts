import { defineConfig } from "@playwright/test";

import { baseConfig } from "./support/baseConfig";
import type { DeviceOptions } from "./support/fixtures";

const VARIANTS = {
  light: {},
  dark: { colorScheme: "dark" },
  narrow: { viewport: { width: 320, height: 693 } },
  "large-text": { fontScale: 2 },
} as const;

const LOCALES = { en: "en-US", es: "es-ES" };

export default defineConfig<DeviceOptions>({
  ...baseConfig,
  testDir: "screenshots",
  testMatch: "*.screenshots.ts",
  use: { ...baseConfig.use, deviceScaleFactor: 2, contextOptions: { reducedMotion: "reduce" } },
  projects: Object.entries(VARIANTS).flatMap(([variant, options]) =>
    Object.entries(LOCALES).map(([language, locale]) => ({
      name: `${variant}-${language}`,
      use: { ...options, locale },
    })),
  ),
});
