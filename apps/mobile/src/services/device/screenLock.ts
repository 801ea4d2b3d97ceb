import { randomUUID } from "expo-crypto";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import type { ScreenLock } from "../types";

export const screenLock: ScreenLock = {
  keepAwake() {
    const tag = randomUUID();
    // Both calls reject on Android while no activity exists, when there is no screen to hold.
    const activation = activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => {
      activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
    };
  },
};
