import { expect, test } from "vitest";

import { DIE_TYPES, getRollTotal, getSideCount, rollDice, shuffleItems } from "../../src";

function createSequenceSource(values) {
  const remainingValues = [...values];
  return () => remainingValues.shift();
}

function createCountingSource() {
  let value = 0;
  return () => value++;
}

test.each(DIE_TYPES)("consecutive random values give each face of a %s once", (dieType) => {
  const sideCount = getSideCount(dieType);

  const [roll] = rollDice([], { dieType, diceCount: sideCount }, createCountingSource());

  expect(roll.values).toEqual(Array.from({ length: sideCount }, (_, index) => index + 1));
});

test.each([
  ["d6", 4_294_967_292],
  ["d10", 4_294_967_290],
  ["d12", 4_294_967_292],
  ["d20", 4_294_967_280],
])(
  "a %s discards random values from %d, which would favour low faces",
  (dieType, firstDiscarded) => {
    const source = createSequenceSource([2 ** 32 - 1, firstDiscarded, firstDiscarded - 1]);

    const [roll] = rollDice([], { dieType, diceCount: 1 }, source);

    expect(roll.values).toEqual([getSideCount(dieType)]);
  },
);

test("a roll's total is the sum of its dice", () => {
  const [roll] = rollDice([], { dieType: "d6", diceCount: 3 }, createSequenceSource([4, 2, 5]));

  expect(getRollTotal(roll)).toBe(14);
});

test("the history keeps the last 20 rolls, newest first", () => {
  const source = createCountingSource();
  let history = [];

  for (let rollIndex = 0; rollIndex < 25; rollIndex++) {
    history = rollDice(history, { dieType: "d6", diceCount: 1 }, source);
  }

  expect(history.map((roll) => roll.sequenceNumber)).toEqual(
    Array.from({ length: 20 }, (_, index) => 25 - index),
  );
});

test("the 24 equally likely draw sequences for four items give each permutation once", () => {
  const drawSequences = [0, 1].flatMap((second) =>
    [0, 1, 2].flatMap((third) => [0, 1, 2, 3].map((fourth) => [0, second, third, fourth])),
  );

  const orders = drawSequences.map((draws) =>
    shuffleItems([..."abcd"], createSequenceSource(draws)),
  );

  expect(new Set(orders.map((order) => order.join(""))).size).toBe(24);
  expect(new Set(orders.map((order) => [...order].sort().join("")))).toEqual(new Set(["abcd"]));
});
