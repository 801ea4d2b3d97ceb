import { screen } from "@testing-library/react-native";

import type { buildLeagueScenario } from "./buildLeagueScenario";
import { renderApp } from "./renderApp";

export function renderScenario(
  { leagueUrl, changes }: ReturnType<typeof buildLeagueScenario>,
  path: string,
  options: Parameters<typeof renderApp>[0] = {},
) {
  return renderApp({ url: `${leagueUrl}/${path}`, account: "local", changes, ...options });
}

export async function selectOption(user, selectLabel: string, optionLabel: string) {
  await user.press(screen.getByLabelText(selectLabel));
  await user.press(await screen.findByLabelText(optionLabel));
}
