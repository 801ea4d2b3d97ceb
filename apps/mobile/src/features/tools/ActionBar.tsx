import type { ReactElement } from "react";

import { createThemedStyles, RADIUS } from "@/theme";
import { Button } from "@/ui/Button";
import { Icon, type LucideIcon } from "@/ui/Icon";
import { Row } from "@/ui/Layout";
import { Touchable } from "@/ui/Touchable";

interface Action {
  label: string;
  onPress(): void;
}

interface IconAction extends Action {
  icon: LucideIcon;
}

interface ActionBarProps {
  primary: Action;
  secondary?: IconAction;
}

/** A tool's primary button, with a square icon button before it. */
export function ActionBar({ primary, secondary }: ActionBarProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap={3} align="stretch">
      {secondary && (
        <Touchable
          aria-label={secondary.label}
          onPress={() => secondary.onPress()}
          style={styles.secondary}
        >
          <Icon icon={secondary.icon} color="text" />
        </Touchable>
      )}
      <Button {...primary} style={styles.primary} />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  primary: { flex: 1 },
  secondary: {
    width: 64,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
