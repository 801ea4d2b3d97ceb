import { randomUUID } from "node:crypto";

import type { ChangeInput, LeagueRecords } from "@palmares/core";

import { type AnyRecord, applyChange, createOwnerPlayer } from "../../src/sync/applyChange";
import { getChangeTarget } from "../../src/sync/changes";
import { completeChange } from "../../src/sync/queueChanges";

const USER_ID = randomUUID();
const services = { createId: () => randomUUID(), getTime: () => Date.now() };

/** A league with no players, in memory, to which changes apply as they do on a device. */
export class ScratchLeague {
  readonly id = randomUUID();
  private readonly records = new Map<string, { table: string; record: AnyRecord | undefined }>();

  constructor() {
    const createdAt = new Date().toISOString();
    const record = { id: this.id, name: "Import", description: null, createdAt };
    this.saveChanges([{ type: "league.save", record }]);
  }

  saveChanges(inputs: Iterable<ChangeInput>): void {
    for (const input of inputs) {
      const change = completeChange(input, this.id, services);
      const { table, id } = getChangeTarget(change);
      const record = applyChange(change, this.records.get(id)?.record, USER_ID);
      this.records.set(id, { table, record });
      if (change.type === "league.create") {
        const owner = createOwnerPlayer(change, USER_ID);
        this.records.set(owner.id, { table: "players", record: owner });
      }
    }
  }

  getRecords(): LeagueRecords {
    const entries = [...this.records.values()];
    const getTable = (name: string) =>
      entries.filter(({ table }) => table === name).map(({ record }) => record);
    return {
      league: getTable("leagues")[0],
      players: getTable("players"),
      games: getTable("games"),
      matches: getTable("matches"),
      photos: [],
      championships: getTable("championships"),
    } as LeagueRecords;
  }
}
