import { useSyncExternalStore } from "react";

import { useServices } from "./context";

/**
 * The last local midnight, in milliseconds since the Unix epoch. Rendering code reads the date
 * here, because React Compiler would cache a call to `getTime` for the life of the component.
 */
export function useStartOfToday(): number {
  const { lifecycle, getTime } = useServices();
  return useSyncExternalStore(lifecycle.subscribe, () => new Date(getTime()).setHours(0, 0, 0, 0));
}
