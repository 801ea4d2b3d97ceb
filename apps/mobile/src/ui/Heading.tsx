import type { ReactElement, ReactNode } from "react";

import { Column, Row } from "./Layout";
import { Text } from "./Text";

interface HeadingProps {
  title: string;
  subtitle?: string;
  /** Sits beside the title, or under it when both do not fit. */
  accessory?: ReactNode;
}

export function Heading({ title, subtitle, accessory }: HeadingProps): ReactElement {
  return (
    <Column gap={1}>
      <Row gap={2} justify="space-between" wrap>
        <Text variant="screenTitle" role="heading">
          {title}
        </Text>
        {accessory}
      </Row>
      {subtitle !== undefined && (
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      )}
    </Column>
  );
}
