import { AccountManager } from "@/sync/AccountManager";

import { createFakeServices } from "../fakes/createFakeServices";
import format1 from "./fixtures/format1.json";

// The fixture is what a released version left on a phone. Never edit it: add one for each format.
function openFixture(scopes: Record<string, Record<string, string>>) {
  const services = createFakeServices();
  for (const [scope, values] of Object.entries(scopes)) {
    for (const [key, value] of Object.entries(values)) services.openStorage(scope).set(key, value);
  }
  return new AccountManager(services);
}

test("format 1 opens with its account, records, outbox, photo and cursor", () => {
  const { account, session } = openFixture(format1).state.getState();

  const [view] = session.store.views.getState();
  expect(account).toMatchObject({ status: "signedIn", user: { displayName: "Marta" } });
  expect(session.engine.getStatus().hasPulled).toBe(true);
  expect(view).toMatchObject({
    isOwner: true,
    records: {
      league: { name: "Office Lunch" },
      matches: [
        { note: "Synced", syncState: "synced" },
        { note: "Pending", syncState: "pending" },
      ],
      photos: [{ uploadState: "queued", localUri: expect.any(String) }],
    },
    rejectedMatches: [{ note: "Rejected" }],
    warnings: [{ code: "round_closed" }],
  });
});

test("format 1 opens with its local-only league", () => {
  const manager = openFixture(format1);

  manager.startLocalMode();

  expect(manager.getSession().store.views.getState()).toMatchObject([
    { isOwner: true, records: { league: { name: "Friday Crew" }, matches: [{ note: "Local" }] } },
  ]);
});
