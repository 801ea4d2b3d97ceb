import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from "react-native";
import Animated, { FadeIn, FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles, getSpace, GUTTER } from "@/theme";

import { FormScrollView } from "./FormScrollView";
import { IconButton } from "./IconButton";
import { useUiLabels } from "./labels";
import { Text } from "./Text";
import { Toast } from "./Toast";

interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose(): void;
  children: ReactNode;
  footer?: ReactNode;
  /** Pass false when the content is its own scrolling list; the sheet then takes its full height. */
  isScrollable?: boolean;
}

const ENTER_DURATION_MS = 180;
const DISMISS_DELAY_MS = 120;

/** iOS drops a sheet, picker or share dialog that opens while another sheet is being dismissed. */
export function runAfterSheetCloses(action: () => void): void {
  setTimeout(action, DISMISS_DELAY_MS);
}

/** A bottom sheet. Its content is mounted only while it is open. */
export function Sheet({
  title,
  isOpen,
  onClose,
  children,
  footer,
  isScrollable = true,
}: SheetProps): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const labels = useUiLabels();
  if (!isOpen) return null;
  const topInset = { paddingTop: insets.top + getSpace(2) };
  const bottomInset = { paddingBottom: insets.bottom + getSpace(3) };
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <Animated.View entering={FadeIn.duration(ENTER_DURATION_MS)} style={styles.backdrop}>
        <Pressable aria-hidden focusable={false} onPress={onClose} style={styles.fill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, topInset]}
      >
        <Animated.View
          entering={FadeInDown.duration(ENTER_DURATION_MS)}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, !isScrollable && styles.fill, bottomInset]}
        >
          <View style={styles.header}>
            <Text variant="sheetTitle" role="heading">
              {title}
            </Text>
            <IconButton icon={X} label={labels.close} color="textMuted" onPress={onClose} />
          </View>
          {isScrollable ? (
            <FormScrollView contentStyle={styles.content}>{children}</FormScrollView>
          ) : (
            <View style={[styles.fill, styles.content]}>{children}</View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
      {/* A modal covers the app's own toast. */}
      <Toast isDuplicate />
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  sheet: {
    flexShrink: 1,
    borderTopWidth: 2,
    borderTopColor: colors.accent,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingLeft: GUTTER,
    paddingRight: getSpace(2),
    paddingTop: getSpace(3),
    paddingBottom: getSpace(1),
  },
  content: { gap: getSpace(4), paddingHorizontal: GUTTER, paddingVertical: getSpace(2) },
  footer: { gap: getSpace(3), paddingHorizontal: GUTTER, paddingTop: getSpace(3) },
}));
