import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
  selectionAsync,
} from "expo-haptics";

import type { Haptics } from "../types";

const PATTERNS = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  alert: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: Haptics = {
  play(pattern) {
    // A device with no vibration motor may reject, and feedback is never essential.
    PATTERNS[pattern]().catch(() => undefined);
  },
};
