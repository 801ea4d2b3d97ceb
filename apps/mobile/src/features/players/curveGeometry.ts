const TICK_STEP_UNIT = 25;
const MAX_BUCKET_COUNT = 100;

export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface CurveGeometry {
  /** Three round ratings that enclose the curve, lowest first. */
  ticks: number[];
  linePath: string;
  getX(index: number): number;
  getY(rating: number): number;
  /** The index nearest to `x`, which may lie outside the plot. */
  findIndex(x: number): number;
}

/** Spaces `ratings`, which has at least two values, evenly across `area`. */
export function createCurveGeometry(ratings: readonly number[], area: PlotArea): CurveGeometry {
  const indexes = sampleIndexes(ratings);
  const sampledRatings = indexes.map((index) => ratings[index] ?? 0);
  const lowTick = Math.floor(Math.min(...sampledRatings) / TICK_STEP_UNIT) * TICK_STEP_UNIT;
  const halfRange = (Math.max(...sampledRatings) - lowTick) / 2;
  const tickStep = Math.max(1, Math.ceil(halfRange / TICK_STEP_UNIT)) * TICK_STEP_UNIT;
  const lastIndex = ratings.length - 1;
  const width = area.right - area.left;

  const getX = (index: number): number => area.left + (index / lastIndex) * width;
  const getY = (rating: number): number =>
    area.bottom - ((rating - lowTick) / (2 * tickStep)) * (area.bottom - area.top);
  const coordinates = indexes.map(
    (index) => `${getX(index).toFixed(1)} ${getY(ratings[index] ?? 0).toFixed(1)}`,
  );
  return {
    ticks: [lowTick, lowTick + tickStep, lowTick + 2 * tickStep],
    linePath: `M${coordinates.join("L")}`,
    getX,
    getY,
    findIndex: (x) =>
      Math.max(0, Math.min(lastIndex, Math.round(((x - area.left) / width) * lastIndex))),
  };
}

/** Keeps both ends and each bucket's extremes, so that a long history has a short path and every peak. */
function sampleIndexes(ratings: readonly number[]): number[] {
  const bucketSize = Math.ceil(ratings.length / MAX_BUCKET_COUNT);
  const indexes = new Set([0, ratings.length - 1]);
  for (let start = 0; start < ratings.length; start += bucketSize) {
    const bucket = ratings.slice(start, start + bucketSize);
    indexes.add(start + bucket.indexOf(Math.min(...bucket)));
    indexes.add(start + bucket.indexOf(Math.max(...bucket)));
  }
  return [...indexes].sort((first, second) => first - second);
}
