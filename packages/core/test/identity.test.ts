import { describe, expect, test } from "vitest";

import { getGameId, getImportedId, isActiveMember, normalizeName } from "../src";
import { buildPlayer, LEAGUE_ID, OWNER_USER_ID } from "./support";

function getCustomGameId(name: string, leagueId = LEAGUE_ID) {
  return getGameId(leagueId, { catalogueId: 0, name });
}

test("normalizeName ignores case, accents and outer spaces", () => {
  expect(normalizeName("  LUCÍA Pérez ")).toBe("lucia perez");
});

describe("getGameId", () => {
  test("identifies a catalogue game by its catalogue id alone", () => {
    const gameId = getGameId(LEAGUE_ID, { catalogueId: 13, name: "Catan" });

    expect(getGameId(LEAGUE_ID, { catalogueId: 13, name: "Los Colonos de Catán" })).toBe(gameId);
  });

  test("identifies a custom game by its normalized name", () => {
    expect(getCustomGameId(" ORLÉANS")).toBe(getCustomGameId("orleans"));
  });

  test("keeps custom games with different names apart", () => {
    expect(getCustomGameId("Prototype A")).not.toBe(getCustomGameId("Prototype B"));
  });

  test("keeps leagues apart", () => {
    expect(getCustomGameId("Azul", "33333333-3333-4333-8333-333333333333")).not.toBe(
      getCustomGameId("Azul"),
    );
  });
});

test("getImportedId keeps kinds of record apart", () => {
  expect(getImportedId(LEAGUE_ID, "match", "1")).not.toBe(getImportedId(LEAGUE_ID, "player", "1"));
});

test.each([
  { title: "a player with an account", overrides: {}, expected: true },
  { title: "a guest", overrides: { userId: null }, expected: false },
  { title: "a claimed guest", overrides: { mergedIntoId: "B" }, expected: false },
  {
    title: "a member who left",
    overrides: { archivedAt: "2026-01-01T00:00:00.000Z" },
    expected: false,
  },
])("isActiveMember is $expected for $title", ({ overrides, expected }) => {
  expect(isActiveMember(buildPlayer("A", { userId: OWNER_USER_ID, ...overrides }))).toBe(expected);
});
