import { screen } from "@testing-library/react-native";

import { renderApp } from "../support/renderApp";

/** Renders the tools, signed out unless `options` says otherwise, and selects one by its chip. */
export async function openTool(name, options = {}) {
  const view = await renderApp({ url: "/game-tools", ...options });
  const { user } = view;

  const selectChip = (label) => user.press(screen.getByRole("radio", { name: label }));
  const pressButton = (label) => user.press(screen.getByRole("button", { name: label }));

  async function addPlayers(...playerNames) {
    for (const playerName of playerNames) {
      await user.paste(screen.getByLabelText("Name"), playerName);
      await pressButton("Add player");
    }
  }

  await selectChip(name);
  return { ...view, selectChip, pressButton, addPlayers };
}
