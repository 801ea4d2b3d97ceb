import type { DieType } from "@palmares/core";

/** SVG paths in a 100 × 100 view box. */
interface DieShape {
  outline: string;
  /** The face that shows the value, where others are visible around it. */
  face?: string;
  /** The edges between the neighbouring faces. */
  edges?: string;
  /** A die with no numeral has pips. */
  numeral?: { fontSize: number; y: number };
}

export const DIE_SHAPES: Record<DieType, DieShape> = {
  d4: { outline: "M50 6 98 89H2Z", numeral: { fontSize: 38, y: 75 } },
  d6: { outline: "M22 5H78Q95 5 95 22V78Q95 95 78 95H22Q5 95 5 78V22Q5 5 22 5Z" },
  d8: {
    outline: "M50 1 94 66 50 99 6 66Z",
    face: "M50 1 94 66H6Z",
    numeral: { fontSize: 34, y: 57 },
  },
  d10: {
    outline: "M50 3 96 43V63L50 97 4 63V43Z",
    face: "M50 3 80 62 50 79 20 62Z",
    edges: "M80 62 96 63M20 62 4 63M50 79V97",
    numeral: { fontSize: 31, y: 62 },
  },
  d12: {
    outline: "M50 2 78 11 96 35V65L78 89 50 98 22 89 4 65V35L22 11Z",
    face: "M50 16 82 39.5 70 77.5H30L18 39.5Z",
    edges: "M50 16V2M82 39.5 96 35M70 77.5 78 89M30 77.5 22 89M18 39.5 4 35",
    numeral: { fontSize: 34, y: 62 },
  },
  d20: {
    outline: "M50 2 92 26V74L50 98 8 74V26Z",
    face: "M50 15 83 71H17Z",
    edges: "M50 15V2M8 26 50 15 92 26 83 71 50 98 17 71ZM83 71 92 74M17 71 8 74",
    numeral: { fontSize: 26, y: 64 },
  },
};

/** For each value of a d6, the occupied cells of a 3 × 3 grid, in reading order. */
const PIP_CELLS = [[4], [0, 8], [0, 4, 8], [0, 2, 6, 8], [0, 2, 4, 6, 8], [0, 2, 3, 5, 6, 8]];

export function getPipCenters(value: number): { cx: number; cy: number }[] {
  return (PIP_CELLS[value - 1] ?? []).map((cell) => ({
    cx: 29 + (cell % 3) * 21,
    cy: 29 + Math.floor(cell / 3) * 21,
  }));
}
