// The emblem's geometry, in a 100 × 100 view box. The app icon is drawn from the same paths.

const CENTER = 50;
const STEM_RADIUS = 39;
const LEAF_COUNT = 8;
// Angles in degrees, measured from the bottom of the wreath.
const FIRST_LEAF_ANGLE = 16;
const LAST_LEAF_ANGLE = 140;

function formatPoint(x: number, y: number): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

function getStemPoint(degrees: number, side: number): { x: number; y: number } {
  const radians = (degrees * Math.PI) / 180;
  return {
    x: CENTER + side * STEM_RADIUS * Math.sin(radians),
    y: CENTER + STEM_RADIUS * Math.cos(radians),
  };
}

/** A leaf that grows from the stem at `degrees`, turned `tilt` degrees outwards from the tangent. */
function buildLeafPath(degrees: number, side: number, tilt: number, length: number): string {
  const base = getStemPoint(degrees, side);
  const direction = ((degrees - tilt) * Math.PI) / 180;
  const dx = side * length * Math.cos(direction);
  const dy = -length * Math.sin(direction);
  const getControlPoint = (bulge: number): string =>
    formatPoint(base.x + dx * 0.42 - dy * bulge, base.y + dy * 0.42 + dx * bulge);
  const start = formatPoint(base.x, base.y);
  const tip = formatPoint(base.x + dx, base.y + dy);
  return `M${start}Q${getControlPoint(0.36)} ${tip}Q${getControlPoint(-0.36)} ${start}Z`;
}

function buildLeavesPath(tilt: number, length: number): string {
  const step = (LAST_LEAF_ANGLE - FIRST_LEAF_ANGLE) / (LEAF_COUNT - 1);
  const angles = Array.from({ length: LEAF_COUNT }, (_, index) => FIRST_LEAF_ANGLE + index * step);
  return angles
    .flatMap((degrees) => [-1, 1].map((side) => buildLeafPath(degrees, side, tilt, length)))
    .join("");
}

function buildStemPath(): string {
  const start = getStemPoint(LAST_LEAF_ANGLE, -1);
  const end = getStemPoint(LAST_LEAF_ANGLE, 1);
  const arc = `A${STEM_RADIUS} ${STEM_RADIUS} 0 1 0`;
  return `M${formatPoint(start.x, start.y)}${arc} ${formatPoint(end.x, end.y)}`;
}

export const STEM_PATH = buildStemPath();
export const OUTER_LEAVES_PATH = buildLeavesPath(32, 14);
export const INNER_LEAVES_PATH = buildLeavesPath(-26, 13);
export const MEEPLE_PATH =
  "M50 33c-4.2 0-6.6 3.6-6.2 8.8C38 43.4 32.8 46.2 32.8 49.2c0 3 4.2 3 8.2 3.2" +
  "-2.4 4.6-6.4 8.4-6.4 12.4 0 1.2.8 1.8 2 1.8h7c2.4 0 3.4-7.2 6.4-7.2" +
  "s4 7.2 6.4 7.2h7c1.2 0 2-.6 2-1.8 0-4-4-7.8-6.4-12.4 4-.2 8.2-.2 8.2-3.2" +
  " 0-3-5.2-5.8-11-7.4C56.6 36.6 54.2 33 50 33Z";
