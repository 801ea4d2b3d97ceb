import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** Runs `onBack` in place of the navigation when Android's back button is pressed, unless it is null. */
export function useAndroidBack(onBack: (() => void) | null): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (Platform.OS !== "android" || !isFocused || onBack === null) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, onBack]);
}
