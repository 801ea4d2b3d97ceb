import type { ReactElement } from "react";

import type { ColorName } from "@/theme";

import { Text, type TextProps } from "./Text";

/** "+12", "−3" or "±0". iOS Hermes has no `signDisplay`. */
export function formatSigned(value: number): string {
  if (value === 0) return "±0";
  return value > 0 ? `+${value}` : `−${-value}`;
}

function getSignColor(value: number): ColorName {
  if (value === 0) return "textMuted";
  return value > 0 ? "positive" : "negative";
}

/** A rating change. The sign carries the meaning; the colour repeats it. */
export function SignedNumber({ value, ...props }: TextProps & { value: number }): ReactElement {
  return (
    <Text variant="caption" color={getSignColor(value)} {...props}>
      {formatSigned(value)}
    </Text>
  );
}
