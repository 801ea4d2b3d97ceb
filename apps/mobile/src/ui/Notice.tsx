import CircleAlert from "lucide-react-native/icons/circle-alert";
import Info from "lucide-react-native/icons/info";
import type { ReactElement } from "react";

import { createThemedStyles, getSpace, RADIUS } from "@/theme";

import { Button } from "./Button";
import { Icon, type LucideIcon } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import { useVoiceOverAnnouncement } from "./voiceOver";

interface NoticeProps {
  message: string;
  tone?: "info" | "error";
  icon?: LucideIcon;
  action?: { label: string; onPress(): void };
}

export function Notice({ message, tone = "info", icon, action }: NoticeProps): ReactElement {
  const styles = useStyles();
  const isError = tone === "error";
  useVoiceOverAnnouncement(isError ? message : undefined);
  return (
    <Row gap={3} style={[styles.notice, styles[tone]]}>
      <Icon
        icon={icon ?? (isError ? CircleAlert : Info)}
        size={18}
        color={isError ? "negative" : "accentText"}
      />
      <Column align="flex-start" fill>
        <Text
          variant="caption"
          color={isError ? "negative" : "textMuted"}
          role={isError ? "alert" : undefined}
          aria-live="polite"
        >
          {message}
        </Text>
        {action && <Button variant="link" style={styles.action} {...action} />}
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: { paddingHorizontal: getSpace(3), paddingVertical: getSpace(2.5), borderRadius: RADIUS },
  info: { backgroundColor: colors.accentBackground },
  error: { borderWidth: 1, borderColor: colors.negative, backgroundColor: colors.surface },
  action: { marginTop: -getSpace(1), marginBottom: -getSpace(2.5) },
}));
