import { expect, test } from "vitest";

import { parseScore } from "../src";

test.each([
  ["12", 12],
  ["0", 0],
  ["-0", 0],
  ["-4", -4],
  ["\u22124", -4],
  ["41,5", 41.5],
  ["41.5", 41.5],
  [",5", 0.5],
  ["41,", 41],
  ["12+7-3", 16],
  [" 12 + 7 ", 19],
  ["86+84+", 170],
  ["0.1+0.2", 0.3],
])("reads %j as %d", (text, expected) => {
  expect(parseScore(text)).toBe(expected);
});

test.each(["", " ", "-", ".", "abc", "12 7", "1.2.3", "2*3", "1e3", "1++2", "Infinity"])(
  "reads %j as no score",
  (text) => {
    expect(parseScore(text)).toBeNull();
  },
);

test("reads a number beyond the floating-point range as no score", () => {
  expect(parseScore("9".repeat(400))).toBeNull();
});
