import { getRandomValues } from "expo-crypto";

export function getRandomUint32(): number {
  return new DataView(getRandomValues(new Uint8Array(4)).buffer).getUint32(0);
}
