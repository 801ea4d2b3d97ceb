import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles, getSpace, GUTTER, RADIUS } from "@/theme";

import { Text } from "./Text";

type ShowToast = (message: string) => void;

const VISIBLE_DURATION_MS = 4000;

const ToastContext = createContext<ShowToast | null>(null);
const MessageContext = createContext<string | null>(null);

/** Returns the function that shows a short message over the current screen. */
export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error("useToast was called outside ToastProvider");
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [message, setMessage] = useState<string | null>(null);

  useEffect(() => {
    if (message === null) return;
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => setMessage(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      <MessageContext value={message}>
        {children}
        <Toast />
      </MessageContext>
    </ToastContext>
  );
}

/** The current message, if any. Screen readers skip a copy that `isDuplicate`. */
export function Toast({ isDuplicate = false }: { isDuplicate?: boolean }): ReactElement | null {
  const styles = useStyles();
  const position = { top: useSafeAreaInsets().top + getSpace(2) };
  const message = use(MessageContext);
  if (message === null) return null;
  return (
    <Animated.View aria-hidden={isDuplicate} entering={FadeInUp} style={[styles.toast, position]}>
      <Text variant="caption" color="primaryText" align="center">
        {message}
      </Text>
    </Animated.View>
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
