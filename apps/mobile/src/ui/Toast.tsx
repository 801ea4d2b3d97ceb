import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles, getSpace, GUTTER, RADIUS } from "@/theme";

import { Text } from "./Text";

type ShowToast = (message: string) => void;

const VISIBLE_DURATION_MS = 4000;

const ToastContext = createContext<ShowToast | null>(null);

/** Returns the function that shows a short message over the current screen. */
export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error("useToast was called outside ToastProvider");
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useState<string | null>(null);

  useEffect(() => {
    if (message === null) return;
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => setMessage(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  const position = { top: insets.top + getSpace(2) };
  return (
    <ToastContext value={setMessage}>
      {children}
      {message !== null && (
        <Animated.View entering={FadeInUp} style={[styles.toast, position]}>
          <Text variant="caption" color="primaryText" align="center">
            {message}
          </Text>
        </Animated.View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: "absolute",
    left: GUTTER,
    right: GUTTER,
    padding: getSpace(3),
    borderRadius: RADIUS,
    backgroundColor: colors.primary,
    pointerEvents: "none",
  },
}));
