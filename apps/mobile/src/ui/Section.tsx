import type { ReactElement, ReactNode } from "react";

import { Column } from "./Layout";
import { Text } from "./Text";

interface SectionProps {
  title: string;
  children: ReactNode;
  /** Space between the children, in steps of the spacing scale. */
  gap?: number;
}

export function Section({ title, children, gap = 0 }: SectionProps): ReactElement {
  return (
    <Column gap={gap === 0 ? 1 : 2}>
      <Text variant="label" color="textMuted" role="heading">
        {title}
      </Text>
      <Column gap={gap}>{children}</Column>
    </Column>
  );
}
