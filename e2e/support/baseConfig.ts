import { existsSync } from "node:fs";
import path from "node:path";

import type { PlaywrightTestConfig } from "@playwright/test";

import {
  API_PORT,
  APP_URL,
  EXPORTED_APP_PORT,
  getDatabaseUrl,
  ROOT_DIRECTORY,
  RUN_DIRECTORY,
} from "./settings";

const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

function findChromium(): string {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.flatMap((command) =>
      directories.map((directory) => path.join(directory, command)),
    ).find((candidate) => existsSync(candidate));
  if (!executablePath)
    throw new Error("Chromium is not on PATH; set CHROMIUM_PATH to its executable");
  return executablePath;
}

const apiServer = {
  name: "api",
  command: `poetry -C apps/api run python -m dev.serve --port ${API_PORT} --drop-database-on-exit`,
  cwd: ROOT_DIRECTORY,
  port: API_PORT,
  env: { DATABASE_URL: getDatabaseUrl(), MEDIA_DIRECTORY: path.join(RUN_DIRECTORY, "media") },
  gracefulShutdown: { signal: "SIGTERM", timeout: 20_000 },
  timeout: 120_000,
} as const;

// Expo refuses an output directory outside its project root.
const exportDirectory = `dist/${API_PORT}`;

const exportedAppServer = {
  name: "app",
  command: [
    `npx expo export --platform web --output-dir ${exportDirectory}`,
    `npx sirv ${exportDirectory} --single --quiet --port ${EXPORTED_APP_PORT}`,
  ].join(" && "),
  cwd: path.join(ROOT_DIRECTORY, "apps/mobile/dev"),
  port: EXPORTED_APP_PORT,
  timeout: 900_000,
};

export const baseConfig = {
  outputDir: path.join(RUN_DIRECTORY, "artifacts"),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  webServer: process.env.E2E_APP_URL ? [apiServer] : [apiServer, exportedAppServer],
  use: {
    baseURL: APP_URL,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
    timezoneId: "Europe/Madrid",
    permissions: ["clipboard-read", "clipboard-write"],
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
} satisfies PlaywrightTestConfig;
