import type { Page } from "@playwright/test";

/** Presses the last button with this whole name or pattern: the one in the topmost sheet. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).last().click();
}
