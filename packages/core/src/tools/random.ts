/** Returns a uniformly distributed unsigned 32-bit integer. */
export type RandomSource = () => number;

const UINT32_COUNT = 2 ** 32;

/** A uniformly distributed integer from 0 to `count - 1`. */
export function getRandomIndex(count: number, getRandomUint32: RandomSource): number {
  // Values from the last, incomplete multiple of `count` would favour the low indexes.
  const acceptedValueCount = UINT32_COUNT - (UINT32_COUNT % count);
  let value = getRandomUint32();
  while (value >= acceptedValueCount) value = getRandomUint32();
  return value % count;
}

/** A copy of `items` in which every permutation is equally likely. */
export function shuffleItems<Item>(items: readonly Item[], getRandomUint32: RandomSource): Item[] {
  const shuffled: Item[] = [];
  for (const item of items) {
    shuffled.splice(getRandomIndex(shuffled.length + 1, getRandomUint32), 0, item);
  }
  return shuffled;
}
