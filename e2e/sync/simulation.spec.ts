import { expect, test } from "@playwright/test";

import { replayLeague } from "@palmares/core";

import { createSharedLeague, getRatings } from "./sharedLeague";
import { Simulation } from "./Simulation";
import { type ApiSession, pullLeague, requireData } from "../../apps/mobile/dev/demo/apiClient";
import { API_URL } from "../support/settings";

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 5);
const STEP_COUNT = 50;

function sortById<Row extends { id: string }>(rows: readonly Row[]): Row[] {
  return [...rows].sort((left, right) => left.id.localeCompare(right.id));
}

for (let seed = FIRST_SEED; seed < FIRST_SEED + SEED_COUNT; seed++) {
  test(`three devices converge and apply each save once, seed ${seed}`, async () => {
    const league = await createSharedLeague(API_URL, ["Marta", "Diego", "Priya"]);
    const { leagueId, devices } = league;
    const owner = league.accounts[0] as ApiSession;
    const simulation = new Simulation(league, seed);

    for (let step = 0; step < STEP_COUNT; step++) await simulation.runStep();
    await simulation.settle();

    const stored = await pullLeague(owner, leagueId);
    expect(stored.matches.map(({ id }) => id).sort(), "no match is lost or doubled").toEqual(
      [...simulation.historyByMatchId.keys()].sort(),
    );
    for (const device of devices) {
      device.restart();
      const view = device.getView(leagueId);
      expect(view.unsyncedChanges).toEqual([]);
      expect(sortById(view.records.matches)).toMatchObject(sortById(stored.matches));
      expect(getRatings(view)).toEqual(getRatings({ replay: replayLeague(stored) }));
    }

    const revisions = requireData(
      await owner.client.GET("/leagues/{league_id}/audit", {
        params: { path: { league_id: leagueId } },
      }),
    );
    for (const match of stored.matches) {
      const history = simulation.historyByMatchId.get(match.id)!;
      const replacedNotes = revisions
        .filter(
          ({ matchId, action }) => matchId === match.id && ["edit", "conflict"].includes(action),
        )
        .map(({ replacedVersion }) => replacedVersion.note);
      expect([match.note, ...replacedNotes].sort(), "each save is applied once").toEqual(
        [...history.notes].sort(),
      );
      if (history.editors.size <= 1) {
        expect(match, "a lone editor's last save stands").toMatchObject({
          note: history.notes.at(-1),
          hasConflict: false,
        });
      }
      if (history.statusEditors.size <= 1) {
        expect(match.deletedAt !== null, "the last deletion or restore stands").toBe(
          history.isLastStatusDeleted,
        );
      }
    }
  });
}
