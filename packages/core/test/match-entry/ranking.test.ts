import fc from "fast-check";
import { describe, expect, it } from "vitest";

import {
  addParticipant,
  buildMatchFromDraft,
  canToggleRank,
  canToggleTie,
  getSides,
  type MatchDraft,
  removeParticipant,
  setFormat,
  setGame,
  setLowestScoreBest,
  setScoreText,
  setTeam,
  toggleRank,
  toggleTie,
} from "../../src";
import { buildGame } from "../support";
import { buildContext, buildDraft, enterScores, getPositions, rankInOrder } from "./fixtures";

const THREE = ["Ana", "Ben", "Cai"];
const FOUR = [...THREE, "Dev"];

describe("tapping in finishing order", () => {
  it("gives no position before the first tap", () => {
    expect(getPositions(buildDraft(THREE))).toEqual([null, null, null]);
  });

  it("needs no tap for the last player", () => {
    expect(getPositions(rankInOrder(buildDraft(FOUR), ["Cai", "Ana", "Dev"]))).toEqual([
      2, 4, 1, 3,
    ]);
  });

  it("lets unranked players share the next position when only the winner is tapped", () => {
    expect(getPositions(rankInOrder(buildDraft(FOUR), ["Ana"]))).toEqual([1, 2, 2, 2]);
  });

  it("closes the gap when a second tap takes a position away", () => {
    const draft = rankInOrder(buildDraft(FOUR), FOUR);

    expect(getPositions(toggleRank(draft, "Ben"))).toEqual([1, 4, 2, 3]);
  });

  it("closes the gap when a ranked player is removed", () => {
    const draft = rankInOrder(buildDraft(THREE), THREE);

    expect(getPositions(removeParticipant(draft, "Ana"))).toEqual([1, 2]);
  });
});

describe("ties", () => {
  it("ties an unranked player with the last ranked one", () => {
    const draft = rankInOrder(buildDraft(THREE), ["Ana"]);

    expect(getPositions(toggleTie(draft, "Ben"))).toEqual([1, 1, 2]);
  });

  it("moves later players up when a ranked player ties with the one ahead", () => {
    const draft = rankInOrder(buildDraft(FOUR), FOUR);

    expect(getPositions(toggleTie(draft, "Cai"))).toEqual([1, 2, 2, 3]);
  });

  it("restores the order when the tie is switched off", () => {
    const draft = toggleTie(rankInOrder(buildDraft(FOUR), FOUR), "Cai");

    expect(getPositions(toggleTie(draft, "Cai"))).toEqual([1, 2, 3, 4]);
  });

  it("offers no tie to a sole winner", () => {
    const sides = getSides(rankInOrder(buildDraft(THREE), ["Ana"]));

    expect(sides.map((side) => canToggleTie(sides, side))).toEqual([false, true, true]);
  });
});

describe("scores", () => {
  it("ranks the highest score first, reading sums, decimals and negatives", () => {
    const draft = enterScores(buildDraft(FOUR), ["12+7-3", "41,5", "-4", "0"]);

    expect(getPositions(draft)).toEqual([2, 1, 4, 3]);
  });

  it("ranks 31, 8, 19 as 3, 1, 2 when the lowest wins", () => {
    const draft = enterScores(buildDraft(THREE), ["31", "8", "19"]);

    expect(getPositions(setLowestScoreBest(draft, true))).toEqual([3, 1, 2]);
  });

  it("ranks again when the game changes to one where the lowest wins", () => {
    const draft = enterScores(buildDraft(THREE), ["31", "8", "19"]);
    const hearts = buildGame("Hearts", { isLowestScoreBest: true });

    expect(getPositions(setGame(draft, hearts, []))).toEqual([3, 1, 2]);
  });

  it("keeps the tapped order while a score is missing", () => {
    const draft = enterScores(rankInOrder(buildDraft(THREE), THREE), ["1", "9", ""]);

    expect(getPositions(draft)).toEqual([1, 2, 3]);
  });

  it("ranks by score when the only player without one is removed", () => {
    const draft = enterScores(buildDraft(THREE), ["1", "9", ""]);

    expect(getPositions(removeParticipant(draft, "Cai"))).toEqual([2, 1]);
  });

  it("ties equal scores", () => {
    expect(getPositions(enterScores(buildDraft(THREE), ["9", "9", "4"]))).toEqual([1, 1, 2]);
  });

  it("lets a tap win a tie on score", () => {
    const draft = enterScores(buildDraft(THREE), ["9", "9", "4"]);

    expect(getPositions(toggleRank(draft, "Ben"))).toEqual([2, 1, 3]);
  });

  it("offers taps and ties only between equal scores", () => {
    const sides = getSides(enterScores(buildDraft(THREE), ["9", "9", "4"]));

    expect(sides.map((side) => canToggleRank(sides, side))).toEqual([true, true, false]);
    expect(sides.map((side) => canToggleTie(sides, side))).toEqual([true, true, false]);
  });
});

describe("teams", () => {
  const teamDraft = setFormat(buildDraft(FOUR), "teams");

  it("starts with two even teams", () => {
    expect(getSides(teamDraft).map((side) => side.playerIds)).toEqual([
      ["Ana", "Cai"],
      ["Ben", "Dev"],
    ]);
  });

  it("gives a moved player the result of the new team", () => {
    const draft = setTeam(enterScores(teamDraft, ["9", "5"]), "Ana", 1);

    expect(draft.participants.map(({ score }) => score)).toEqual([5, 5, 9, 5]);
  });

  it("clears the result when the format changes", () => {
    const draft = setFormat(enterScores(teamDraft, ["9", "5"]), "individual");

    expect(getPositions(draft)).toEqual([null, null, null, null]);
  });
});

it("gives a player who joins a cooperative match the group's score", () => {
  const scoredDraft = enterScores(setFormat(buildDraft(THREE), "cooperative"), ["21"]);

  const draft = addParticipant(scoredDraft, "Dev");

  expect(draft.participants.map(({ score }) => score)).toEqual([21, 21, 21, 21]);
});

it("cannot produce a gap or split a team, whatever is tapped", () => {
  const pickSideId = (draft: MatchDraft, index: number) => {
    const sides = getSides(draft);
    return sides[index % sides.length]!.id;
  };
  const operations: ((draft: MatchDraft, index: number) => MatchDraft)[] = [
    (draft, index) => toggleRank(draft, pickSideId(draft, index)),
    (draft, index) => toggleTie(draft, pickSideId(draft, index)),
    (draft, index) => setScoreText(draft, pickSideId(draft, index), String(index % 5)),
    (draft, index) => setLowestScoreBest(draft, index % 2 === 0),
    (draft, index) => setTeam(draft, index % 2 === 0 ? "Cai" : "Dev", index % 3),
    (draft, index) => setFormat(draft, index % 2 === 0 ? "teams" : "individual"),
    (draft) => addParticipant(draft, "Eva"),
    (draft) => removeParticipant(draft, "Eva"),
  ];
  const steps = fc.array(fc.tuple(fc.constantFrom(...operations), fc.nat(59)), { maxLength: 40 });

  fc.assert(
    fc.property(steps, (sequence) => {
      const draft = sequence.reduce((last, [apply, index]) => apply(last, index), buildDraft(FOUR));

      expect(buildMatchFromDraft(draft, buildContext()).status).not.toBe("invalid");
    }),
    { seed: 4, numRuns: 500 },
  );
});
