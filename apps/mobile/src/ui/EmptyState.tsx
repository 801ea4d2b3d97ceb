import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { getSpace } from "@/theme";

import { Icon, type LucideIcon } from "./Icon";
import { Laurel } from "./Laurel";
import { Column } from "./Layout";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message: string;
  /** Buttons, unless the screen's footer already has the next step. */
  children?: ReactNode;
}

/** Fills a screen that has nothing to show: no records yet, an error, or no permission. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <Column gap={3} align="center" justify="center" style={styles.container}>
      <Laurel size={124}>
        <Icon icon={icon} size={38} />
      </Laurel>
      <Text variant="sheetTitle" align="center" role="heading">
        {title}
      </Text>
      <Text color="textMuted" align="center" style={styles.message}>
        {message}
      </Text>
      {children && (
        <Column gap={3} style={styles.actions}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: getSpace(6) },
  message: { maxWidth: 310 },
  actions: { marginTop: getSpace(2), maxWidth: "100%" },
});
