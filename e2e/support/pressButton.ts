import type { Page } from "@playwright/test";

/** Presses the last button that matches `name`, which is the one in the topmost sheet. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name }).last().click();
}
