import { screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";

import { pressButtons, renderResultStep } from "../matches/matchScreens";
import { renderApp } from "../support/renderApp";

beforeEach(() => jest.replaceProperty(Platform, "OS", "ios"));
afterEach(() => jest.restoreAllMocks());

test("a select lists its options as separate controls", async () => {
  jest.spyOn(AccessibilityInfo, "isScreenReaderEnabled").mockResolvedValue(true);
  const { user } = await renderApp({ url: "/game-tools" });
  await user.press(screen.getByRole("radio", { name: "Dice" }));
  await pressButtons(user, [/: d6$/]);

  await user.press(screen.getByRole("checkbox", { name: "d20" }));

  expect(screen.getByRole("button", { name: /: d20$/ })).toBeOnTheScreen();
});

test("an error is spoken", async () => {
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");
  const { user } = await renderResultStep();

  await pressButtons(user, ["Save match"]);

  expect(announce).toHaveBeenCalledWith("Tap the winner, or enter every score.");
});
