import { describe, expect, it } from "vitest";

import {
  canReplaceRounds,
  getOpenRounds,
  getRoundRefusalCode,
  isMatchInFinishedSeason,
} from "../../src";
import { buildChampionship } from "../support";
import { buildRound, buildRoundMatch, getTable } from "./fixtures";

const rounds = [
  buildRound(1, { status: "closed" }),
  buildRound(2, { gameId: "Azul" }),
  buildRound(3),
];
const active = buildChampionship({ rounds });
const finished = buildChampionship({ rounds, status: "finished" });
const draft = buildChampionship({ rounds, status: "draft" });

describe("getOpenRounds", () => {
  it.each([
    ["every open round when no game is given", undefined, ["round-2", "round-3"]],
    ["a round of the given game", "Azul", ["round-2", "round-3"]],
    ["no round of another game", "Catan", ["round-3"]],
  ])("offers %s", (_, gameId, expectedIds) => {
    expect(getOpenRounds([active], gameId).map(({ round }) => round.id)).toEqual(expectedIds);
  });

  it("offers no round of a draft or a season", () => {
    expect(getOpenRounds([draft, finished])).toEqual([]);
  });
});

describe("getRoundRefusalCode", () => {
  it.each([
    ["no round", active, null, null],
    ["an open round", active, "round-3", null],
    ["a closed round", active, "round-1", "round_closed"],
    ["a round of another game", active, "round-2", "wrong_round_game"],
    ["a round of a draft", draft, "round-3", "championship_not_active"],
    ["a round of a season", finished, "round-3", "season_finished"],
    ["an unknown round", active, "round-9", "unknown_reference"],
  ])("judges a new match with %s", (_, championship, roundId, expectedCode) => {
    expect(getRoundRefusalCode([championship], { roundId, gameId: "Catan" })).toBe(expectedCode);
  });

  it("lets an edited match keep its closed round", () => {
    const match = { roundId: "round-1", gameId: "Catan" };

    expect(getRoundRefusalCode([active], match, "round-1")).toBeNull();
  });
});

describe("isMatchInFinishedSeason", () => {
  it.each([
    [true, "a season's match", finished, "round-1"],
    [false, "a match in a closed round of an active championship", active, "round-1"],
    [false, "a match without a round", finished, null],
  ])("is %s for %s", (expected, _, championship, roundId) => {
    expect(isMatchInFinishedSeason([championship], { roundId })).toBe(expected);
  });
});

describe("canReplaceRounds", () => {
  const matches = [buildRoundMatch(1, { A: 1, B: 2 }, { gameId: "Catan" })];
  const storedRounds = getTable({ matches }).rounds;

  it.each([
    [true, "removing rounds without matches", [buildRound(1)]],
    [true, "giving a round the game of its matches", [buildRound(1, { gameId: "Catan" })]],
    [false, "giving a round with matches another game", [buildRound(1, { gameId: "Azul" })]],
    [false, "removing a round with matches", [buildRound(2)]],
  ])("is %s for %s", (expected, _, newRounds) => {
    expect(canReplaceRounds(storedRounds, newRounds)).toBe(expected);
  });
});
