import path from "node:path";

import type { VerifyResponse } from "@palmares/api-schema";
import { act, userEvent } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

import { ServicesContext } from "@/services/context";
import { updatePreferences } from "@/storage/preferences";
import type { ChangeInput } from "@/sync";
import { AccountManager } from "@/sync/AccountManager";

import { createFakeServices, type FakeServices } from "../fakes/createFakeServices";

const ROUTES_DIRECTORY = path.resolve(__dirname, "../../src/app");

export const TEST_SESSION: VerifyResponse = {
  token: "test-token",
  user: {
    id: "00000000-0000-4000-8000-000000000001",
    authId: "marta@example.com",
    displayName: "Marta",
    avatarUrl: null,
    locale: "en",
    createdAt: "2026-01-01T00:00:00.000Z",
  },
};

interface RenderAppOptions {
  url?: string;
  language?: "en" | "es";
  /** Left out, the app starts with whatever `services` has stored: signed out, at first. */
  account?: "local" | "signedIn" | VerifyResponse;
  /** Saved before the app starts. Each belongs to the league of the preceding `league.create`. */
  changes?: readonly ChangeInput[];
  services?: FakeServices;
}

async function prepareAccount(services: FakeServices, { account, changes = [] }: RenderAppOptions) {
  const manager = new AccountManager(services);
  if (account === "local") manager.startLocalMode();
  else if (account) await manager.signIn(account === "signedIn" ? TEST_SESSION : account);

  const { store, engine } = manager.getSession();
  let leagueId = "";
  for (const change of changes) {
    if (change.type === "league.create") leagueId = change.record.id;
    store.saveChanges(leagueId, [change]);
  }
  engine.close();
}

/** Renders the whole app on fake services. `renderRouter` switches Jest to fake timers. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { url = "/", language, services = createFakeServices() } = options;
  if (language) updatePreferences(services, { language });
  await prepareAccount(services, options);

  const app = renderRouter(ROUTES_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTime(services, 0);
  return { app, services, user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }) };
}

/** Moves the fake clock and Jest's timers together. */
export async function advanceTime(services: FakeServices, durationMs: number) {
  await act(async () => {
    services.clock.advance(durationMs);
    await jest.advanceTimersByTimeAsync(durationMs);
  });
}
