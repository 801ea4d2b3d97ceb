// Usage: tsx seed.ts [API_URL]
import { setTimeout } from "node:timers/promises";

import { DEV_API_PORT } from "../ports";
import { pullLeagues, signIn } from "./apiClient";
import { FRIDAY_CREW } from "./demoLeagues";
import { getDemoEmail, seedDemoLeague } from "./seedDemoLeague";

const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 500;

async function waitForServer(apiUrl: string): Promise<void> {
  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const response = await fetch(`${apiUrl}/health`).catch(() => null);
    if (response?.ok) return;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`${apiUrl} did not answer within ${STARTUP_TIMEOUT_MS} ms`);
}

async function seedOnce(apiUrl: string): Promise<void> {
  await waitForServer(apiUrl);
  const { owner, otherMembers, name } = FRIDAY_CREW;
  const session = await signIn(apiUrl, { email: getDemoEmail(owner), displayName: owner });
  if ((await pullLeagues(session)).length === 0) await seedDemoLeague(apiUrl);

  console.log(`Test logins for "${name}". The server prints each sign-in code.`);
  console.log(`  ${getDemoEmail(owner)} (owner)`);
  for (const member of otherMembers) console.log(`  ${getDemoEmail(member)}`);
}

seedOnce(process.argv[2] ?? `http://localhost:${DEV_API_PORT}`).catch((error: unknown) => {
  console.error("Seeding the demo league failed:", error);
  process.exitCode = 1;
});
