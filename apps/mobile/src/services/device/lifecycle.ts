import { AppState } from "react-native";

import type { AppLifecycle } from "../types";

export const lifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      // iOS is "inactive" under a permission dialog or the control centre, and keeps running.
      if (state !== "inactive") listener(state === "active");
    });
    return () => subscription.remove();
  },
};
