import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles, getSpace, GUTTER } from "@/theme";

import { FormScrollView } from "./FormScrollView";

interface ScreenProps {
  children: ReactNode;
  /** Stays above the content; usually a `TopBar`. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard; holds the primary action. */
  footer?: ReactNode;
  /** Pass false when the content is its own scrolling list, which then applies `GUTTER` itself. */
  isScrollable?: boolean;
  /** The tab bar already clears the home indicator. */
  hasTabBar?: boolean;
}

/** Owns the safe areas, the gutters and keyboard avoidance for every screen. */
export function Screen({
  children,
  header,
  footer,
  isScrollable = true,
  hasTabBar = false,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const safeArea = { paddingTop: Math.max(insets.top, getSpace(3)), paddingBottom: bottomInset };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View style={[styles.fill, safeArea]}>
        {header && <View style={styles.header}>{header}</View>}
        {isScrollable ? (
          <FormScrollView contentStyle={styles.content}>{children}</FormScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  header: { paddingHorizontal: GUTTER },
  content: {
    flexGrow: 1,
    gap: getSpace(5),
    paddingHorizontal: GUTTER,
    paddingTop: getSpace(1),
    paddingBottom: getSpace(5),
  },
  footer: { gap: getSpace(3), paddingHorizontal: GUTTER, paddingVertical: getSpace(3) },
}));
