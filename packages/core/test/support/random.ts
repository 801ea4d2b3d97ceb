import { v4 as createUuidV4 } from "uuid";

export interface SeededRandom {
  /** Uniform in [0, 1). */
  nextFloat: () => number;
  /** Uniform in [min, max]. */
  nextInteger: (min: number, max: number) => number;
  nextUuid: () => string;
}

/** A mulberry32 generator: the same `seed` gives the same sequence. */
export function createSeededRandom(seed: number): SeededRandom {
  let state = seed | 0;
  const nextUint32 = (): number => {
    state = (state + 0x6d2b79f5) | 0;
    let value = Math.imul(state ^ (state >>> 15), state | 1);
    value ^= value + Math.imul(value ^ (value >>> 7), value | 61);
    return (value ^ (value >>> 14)) >>> 0;
  };
  const nextFloat = (): number => nextUint32() / 2 ** 32;
  return {
    nextFloat,
    nextInteger: (min, max) => min + Math.floor(nextFloat() * (max - min + 1)),
    nextUuid: () => {
      const words = Uint32Array.of(nextUint32(), nextUint32(), nextUint32(), nextUint32());
      return createUuidV4({ random: new Uint8Array(words.buffer) });
    },
  };
}
