import { expect, type Page } from "@playwright/test";

import { API_URL } from "./settings";
import { readSignInCode } from "../../apps/mobile/dev/demo/apiClient";

/** Goes through the sign-in screen, which must be open. A new account needs `displayName`. */
export async function completeSignIn(
  page: Page,
  email: string,
  displayName?: string,
): Promise<void> {
  await page.getByLabel("Email", { exact: true }).fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
  await expect(page.getByLabel("6-digit code")).toBeVisible();
  await page.getByLabel("6-digit code").fill(await readSignInCode(API_URL, email));
  if (displayName === undefined) return;
  await page.getByLabel("Your name").fill(displayName);
  await page.getByRole("button", { name: "Continue", exact: true }).click();
}
