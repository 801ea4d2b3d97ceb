import type { ReactElement } from "react";
import { View } from "react-native";

import { Row } from "@/ui/Layout";

interface ProportionBarProps {
  segments: readonly { count: number; color: string }[];
  height: number;
}

/** Decorative: the counts must also appear as text. */
export function ProportionBar({ segments, height }: ProportionBarProps): ReactElement {
  return (
    <Row aria-hidden gap={0.5}>
      {segments.map(
        ({ count, color }, index) =>
          count > 0 && <View key={index} style={{ flex: count, height, backgroundColor: color }} />,
      )}
    </Row>
  );
}
