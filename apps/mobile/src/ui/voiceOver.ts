import { useEffect, useState } from "react";
import { AccessibilityInfo, Platform } from "react-native";

export function useIsVoiceOverOn(): boolean {
  const [isOn, setIsOn] = useState(false);

  useEffect(() => {
    if (Platform.OS !== "ios") return;
    async function readInitialState(): Promise<void> {
      if (await AccessibilityInfo.isScreenReaderEnabled()) setIsOn(true);
    }
    void readInitialState();
    const subscription = AccessibilityInfo.addEventListener("screenReaderChanged", setIsOn);
    return () => subscription.remove();
  }, []);

  return isOn;
}

/** Speaks each new `message` on iOS, which ignores `aria-live`. */
export function useVoiceOverAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (Platform.OS === "ios" && message !== undefined) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
