import { type ReactElement, use } from "react";
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { type ColorName, textStyles, type TextVariant, useColors } from "@/theme";

import { FontScalingContext } from "./fontScale";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "left" | "center" | "right";
}

// System text scaling stops at this size, so that titles and large figures still fit their line.
const MAX_SCALED_FONT_SIZE = 40;

export function Text({
  variant = "body",
  color = "text",
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  const textStyle = textStyles[variant];
  return (
    <NativeText
      allowFontScaling={use(FontScalingContext)}
      maxFontSizeMultiplier={Math.max(1, MAX_SCALED_FONT_SIZE / textStyle.fontSize)}
      style={[styles.text, textStyle, { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

// Text in a row wraps instead of pushing its siblings off the screen.
const styles = StyleSheet.create({ text: { flexShrink: 1, maxWidth: "100%" } });
