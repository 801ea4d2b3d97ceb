import { screen } from "@testing-library/react-native";

import bgStats from "../../../../packages/core/test/import-export/fixtures/bgstats.json";
import backup from "../../../../packages/core/test/import-export/fixtures/league-v1.json";
import { buildLeagueCreate } from "../../dev/demo/changeBuilders";
import { advanceTime, renderApp } from "../support/renderApp";

export const BG_STATS_TEXT = JSON.stringify(bgStats);
export const BACKUP_TEXT = JSON.stringify(backup);

export const league = buildLeagueCreate({ name: "Friday Crew" });
league.ownerPlayer.name = "Marta";

export type App = Awaited<ReturnType<typeof renderApp>>;

export function openLeagueScreen(route: string, options: Parameters<typeof renderApp>[0] = {}) {
  const url = `/league/${league.leagueId}/${route}`;
  return renderApp({ url, account: "local", changes: [league], ...options });
}

export async function pressButton({ user }: App, name: string | RegExp) {
  await user.press(await screen.findByRole("button", { name }));
}

export async function pickFile(app: App, text: string) {
  app.services.documentPicker.setTextFile("plays.txt", text);
  await pressButton(app, "Choose a file");
  await advanceTime(app.services, 100);
}
