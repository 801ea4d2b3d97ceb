import { type ReactElement, type ReactNode, useRef } from "react";
import {
  type FocusEvent,
  type LayoutChangeEvent,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";

import { getSpace } from "@/theme";

interface FormScrollViewProps {
  children: ReactNode;
  contentStyle: StyleProp<ViewStyle>;
}

const FIELD_MARGIN = getSpace(3);

/** Keeps the focused field in view when the keyboard or a taller footer shrinks the viewport. */
export function FormScrollView({ children, contentStyle }: FormScrollViewProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focusedField = useRef<FocusEvent["target"] | null>(null);
  const scrollOffset = useRef(0);

  function trackFocus(event: FocusEvent): void {
    // React events bubble out of a modal, and a sheet's field must not scroll the screen behind it.
    event.stopPropagation();
    // In a browser, focus can also reach a plain DOM element.
    focusedField.current = "measureLayout" in event.target ? event.target : null;
  }

  function revealFocusedField(event: LayoutChangeEvent): void {
    if (!content.current) return;
    const viewportHeight = event.nativeEvent.layout.height;
    focusedField.current?.measureLayout(content.current, (_left, top, _width, height) => {
      const minOffset = top + height + FIELD_MARGIN - viewportHeight;
      if (minOffset > scrollOffset.current) scrollView.current?.scrollTo({ y: minOffset });
    });
  }

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={(event) => (scrollOffset.current = event.nativeEvent.contentOffset.y)}
      onLayout={revealFocusedField}
      contentContainerStyle={styles.container}
    >
      <View
        ref={content}
        onFocus={trackFocus}
        onBlur={() => (focusedField.current = null)}
        style={contentStyle}
      >
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
