import { randomUUID } from "node:crypto";

import type { ChangeInput } from "@/sync/changes";
import { getMatchFields } from "@/sync/recordFields";
import type { DeviceMatch } from "@/sync/viewTypes";
import { createSeededRandom, type SeededRandom } from "@palmares/core/test-support";

import { type NodeDevice, SimulatedCrash } from "./NodeDevice";
import { type SharedLeague, syncAll } from "./sharedLeague";
import {
  buildGameSave,
  buildGuestSave,
  buildMatchSave,
  buildResults,
} from "../../apps/mobile/dev/demo/changeBuilders";

const DAY_MS = 24 * 60 * 60 * 1000;
const GAME_NAMES = ["Azul", "Prototype"];

/** What users were told had been saved about one match. */
export interface MatchHistory {
  /** Every save has a note of its own. The first is the logged one. */
  notes: string[];
  editors: Set<NodeDevice>;
  statusEditors: Set<NodeDevice>;
  isLastStatusDeleted: boolean;
}

/** Drives the devices of a league through seeded user actions, network faults and crashes. */
export class Simulation {
  readonly historyByMatchId = new Map<string, MatchHistory>();
  private readonly random: SeededRandom;
  /** Copies of pushes, which the network may deliver again much later. */
  private readonly pastPushes: Request[] = [];

  constructor(
    private readonly league: SharedLeague,
    seed: number,
  ) {
    this.random = createSeededRandom(seed);
    for (const device of league.devices) {
      device.clockOffsetMs = this.pickItem([-DAY_MS, 0, DAY_MS]);
      device.sendRequest = (request) => this.sendWithFaults(device, request);
    }
  }

  async runStep(): Promise<void> {
    const device = this.pickItem(this.league.devices);
    if (this.hasOccurred(0.2)) device.remainingWriteCount = this.random.nextInteger(0, 5);
    const draw = this.random.nextFloat();
    if (draw < 0.55) this.runUserAction(device);
    else if (draw < 0.92) await device.sync();
    else if (this.pastPushes.length > 0) await this.sendCopy(this.pickItem(this.pastPushes));
    if (device.hasCrashed || this.hasOccurred(0.05)) device.restart();
    device.remainingWriteCount = Infinity;
  }

  /** Ends all faults and lets every device catch up. */
  async settle(): Promise<void> {
    for (const device of this.league.devices) device.sendRequest = (request) => fetch(request);
    await syncAll(this.league.devices);
  }

  private async sendWithFaults(device: NodeDevice, request: Request): Promise<Response> {
    if (device.hasCrashed || this.hasOccurred(0.1)) throw new Error("request dropped");
    if (request.method === "POST") {
      this.pastPushes.push(request.clone());
      if (this.hasOccurred(0.15)) await this.sendCopy(request);
    }
    const response = await fetch(request);
    const body = await response.text();
    if (this.hasOccurred(0.15)) this.runUserAction(device);
    if (this.hasOccurred(0.2)) throw new Error("response lost");
    return new Response(body, { status: response.status });
  }

  private async sendCopy(request: Request): Promise<void> {
    await (await fetch(request.clone())).text();
  }

  private runUserAction(device: NodeDevice): void {
    const { records, isOwner } = device.getView(this.league.leagueId);
    // The earliest matches only, so that devices often change the same one.
    const editable = records.matches
      .filter((match) => isOwner || match.loggedBy === device.session.options.userId)
      .sort((left, right) => this.getMatchIndex(left) - this.getMatchIndex(right))
      .slice(0, 3);
    const draw = this.random.nextFloat();
    try {
      if (editable.length === 0 || draw < 0.4) this.logMatch(device);
      else if (draw < 0.85) this.editMatch(device, this.pickItem(editable));
      else this.toggleDeletion(device, this.pickItem(editable));
    } catch (error) {
      if (!(error instanceof SimulatedCrash)) throw error;
    }
  }

  private logMatch(device: NodeDevice): void {
    const { leagueId, playerIds } = this.league;
    const view = device.getView(leagueId);
    const game = buildGameSave(leagueId, { name: this.pickItem(GAME_NAMES) });
    const guests = this.hasOccurred(0.3) ? [buildGuestSave(leagueId, { name: "Guest" })] : [];
    const participantIds = this.shuffleItems([
      ...playerIds,
      ...guests.map(({ record }) => record.id),
    ]);
    const backdateMs = this.pickItem([0, 0, DAY_MS, 30 * DAY_MS]);
    const note = randomUUID();
    const match = buildMatchSave(leagueId, {
      gameId: game.record.id,
      note,
      playedAt: new Date(Date.now() + device.clockOffsetMs - backdateMs).toISOString(),
      results: buildResults(participantIds.slice(this.random.nextInteger(0, 1))),
    });
    const games: ChangeInput[] = view.gamesById.has(game.record.id) ? [] : [game];
    device.save(leagueId, [...games, ...guests, match]);
    this.historyByMatchId.set(match.record.id, {
      notes: [note],
      editors: new Set(),
      statusEditors: new Set(),
      isLastStatusDeleted: false,
    });
  }

  private editMatch(device: NodeDevice, match: DeviceMatch): void {
    const note = randomUUID();
    const results = this.shuffleItems(match.results).map((result, index) => ({
      ...result,
      position: index + 1,
    }));
    const record = { ...getMatchFields(match), note, results };
    device.save(this.league.leagueId, [{ type: "match.save", record }]);
    const history = this.getHistory(match);
    history.notes.push(note);
    history.editors.add(device);
  }

  private toggleDeletion(device: NodeDevice, match: DeviceMatch): void {
    const type = match.deletedAt === null ? "match.delete" : "match.restore";
    device.save(this.league.leagueId, [{ type, matchId: match.id }]);
    const history = this.getHistory(match);
    history.statusEditors.add(device);
    history.isLastStatusDeleted = type === "match.delete";
  }

  private getHistory({ id }: DeviceMatch): MatchHistory {
    const history = this.historyByMatchId.get(id);
    if (!history) throw new Error(`Match ${id} exists, but no user saved it`);
    return history;
  }

  private getMatchIndex({ id }: DeviceMatch): number {
    return [...this.historyByMatchId.keys()].indexOf(id);
  }

  private hasOccurred(probability: number): boolean {
    return this.random.nextFloat() < probability;
  }

  private pickItem<Item>(items: readonly Item[]): Item {
    return items[this.random.nextInteger(0, items.length - 1)] as Item;
  }

  private shuffleItems<Item>(items: readonly Item[]): Item[] {
    return items
      .map((item) => ({ item, key: this.random.nextFloat() }))
      .sort((left, right) => left.key - right.key)
      .map(({ item }) => item);
  }
}
