import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { createThemedStyles, getSpace } from "@/theme";
import { Card } from "@/ui/Card";
import { Column } from "@/ui/Layout";
import { Text } from "@/ui/Text";

interface CardFrameProps {
  eyebrow: string;
  title: string;
  subtitle: string;
  children: ReactNode;
}

const MAX_FULL_SIZE_TITLE_LENGTH = 24;

/** The gold frame, heading and wordmark that every card has. */
export function CardFrame({ eyebrow, title, subtitle, children }: CardFrameProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card isFramed style={styles.card}>
      <Column gap={1}>
        <Text variant="label" color="accentText" align="center">
          {eyebrow}
        </Text>
        <Text
          variant={title.length > MAX_FULL_SIZE_TITLE_LENGTH ? "sheetTitle" : "screenTitle"}
          align="center"
          role="heading"
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {subtitle}
        </Text>
      </Column>
      {children}
      <Text variant="smallValue" color="accentText" align="center" style={styles.wordmark}>
        {t("common.appName")}
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: getSpace(4), paddingTop: getSpace(6), backgroundColor: colors.background },
  wordmark: { letterSpacing: 4, textTransform: "uppercase" },
}));
