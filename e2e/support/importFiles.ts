import path from "node:path";

import type { Locator } from "@playwright/test";

import { ROOT_DIRECTORY } from "./settings";

const FIXTURE_DIRECTORY = path.join(ROOT_DIRECTORY, "packages/core/test/import-export/fixtures");

export const BG_STATS_PATH = path.join(FIXTURE_DIRECTORY, "bgstats.json");
export const BACKUP_PATH = path.join(FIXTURE_DIRECTORY, "league-v1.json");

/** Presses `button`, and answers its picker with the file at a path or with the given text. */
export async function chooseFile(
  button: Locator,
  file: string | { name: string; text: string },
): Promise<void> {
  const chooser = button.page().waitForEvent("filechooser");
  await button.click();
  const payload =
    typeof file === "string"
      ? file
      : { name: file.name, mimeType: "text/plain", buffer: Buffer.from(file.text) };
  await (await chooser).setFiles(payload);
}
