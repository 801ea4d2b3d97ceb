import type { Page } from "@playwright/test";

/** Presses the last button whose whole name is `name`, or matches it, which is the one in the topmost sheet. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).last().click();
}
