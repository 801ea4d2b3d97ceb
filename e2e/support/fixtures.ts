import { test as baseTest, type BrowserContext, expect, type Page } from "@playwright/test";

import { API_URL } from "./settings";
import type { BrowserSettings } from "../../apps/mobile/dev/browser/settings";
import type { ApiSession } from "../../apps/mobile/dev/demo/apiClient";

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/** Chromium logs these itself for every refused or offline request, which the app handles. */
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

export interface DeviceOptions {
  fontScale: number;
}

interface Fixtures {
  /** Fails the test if a page logs an error or throws. */
  pageErrors: string[];
  /** Opens another phone with its own storage, signed in if `session` is given. */
  openDevice(session?: ApiSession): Promise<Page>;
}

/** Applies from the page's next load. */
export async function configureDevice(page: Page, settings: BrowserSettings): Promise<void> {
  await page.addInitScript((addedSettings) => {
    globalThis.palmaresSettings = { ...globalThis.palmaresSettings, ...addedSettings };
  }, settings);
}

/** Makes the page's next load start signed in, without the sign-in screens. */
export async function restoreSession(page: Page, { token, user }: ApiSession): Promise<void> {
  await configureDevice(page, { session: { token, user } });
}

async function preparePage(page: Page, fontScale: number, pageErrors: string[]): Promise<void> {
  page.on("pageerror", (error) => pageErrors.push(error.stack ?? error.message));
  page.on("console", (message) => {
    if (message.type() === "error" && !NETWORK_LOG_PATTERN.test(message.text())) {
      pageErrors.push(message.text());
    }
  });
  await configureDevice(page, { apiUrl: API_URL, fontScale });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: SAFE_AREA_INSETS });
}

export const test = baseTest.extend<DeviceOptions & Fixtures>({
  fontScale: [1, { option: true }],

  pageErrors: async ({}, use) => {
    const pageErrors: string[] = [];
    await use(pageErrors);
    expect(pageErrors, "errors logged or thrown by the app").toEqual([]);
  },

  page: async ({ page, fontScale, pageErrors }, use) => {
    await preparePage(page, fontScale, pageErrors);
    await use(page);
  },

  openDevice: async ({ browser, fontScale, pageErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (session) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      await preparePage(page, fontScale, pageErrors);
      if (session) await restoreSession(page, session);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
