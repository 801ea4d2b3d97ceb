import { useRouter } from "expo-router";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Plus from "lucide-react-native/icons/plus";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";

import { getSpace, GUTTER, MIN_TOUCH_SIZE } from "@/theme";
import { Button } from "@/ui/Button";
import { IconButton } from "@/ui/IconButton";
import { Column, Row } from "@/ui/Layout";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { TopBar } from "@/ui/TopBar";

import { useIsShared } from "./leagueAccess";
import { useCurrentLeague } from "./useCurrentLeague";
import { SyncNotice } from "../sync/SyncNotice";

/** The bottom padding that lets a list scroll clear of the floating button. */
export const LOG_BUTTON_CLEARANCE = getSpace(22);

// The header does not scroll, so a long name and large text must not make it tall.
const MAX_FULL_SIZE_NAME_LENGTH = 20;
const MAX_INLINE_FONT_SCALE = 1.3;

interface LeagueTabScreenProps {
  children: ReactNode;
  /** Icon buttons of this tab, ahead of the league's own. */
  actions?: ReactNode;
  /** A filter beside the league's name. */
  accessory?: ReactNode;
  footer?: ReactNode;
  hasLogButton?: boolean;
  isScrollable?: boolean;
}

/** The frame that the four tabs of a league share. */
export function LeagueTabScreen({
  children,
  actions,
  accessory,
  footer,
  hasLogButton = false,
  isScrollable = true,
}: LeagueTabScreenProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { records, readOnlyReason } = useCurrentLeague();
  const isShared = useIsShared();
  const { id: leagueId, name } = records.league;

  const isLargeText = useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE;
  const isLongName = name.length > MAX_FULL_SIZE_NAME_LENGTH;
  const header = (
    <Column gap={2} style={styles.header}>
      <Column>
        <TopBar backLabel={t("leagues.tabs.leagues")} onBack={() => router.dismissTo("/leagues")}>
          {actions}
          {isShared && (
            <IconButton
              icon={UserPlus}
              label={t("leagues.invite.action")}
              onPress={() => router.navigate(`/league/${leagueId}/invite`)}
            />
          )}
          <IconButton
            icon={Ellipsis}
            label={t("leagues.manage.title")}
            onPress={() => router.navigate(`/league/${leagueId}/manage`)}
          />
        </TopBar>
        <Row gap={2} justify="space-between" wrap={isLargeText} style={styles.titleRow}>
          <Text
            variant={isLongName ? "itemTitle" : "screenTitle"}
            role="heading"
            maxFontSizeMultiplier={MAX_INLINE_FONT_SCALE}
          >
            {name}
          </Text>
          {accessory && <Column style={!isLargeText && styles.accessory}>{accessory}</Column>}
        </Row>
      </Column>
      <SyncNotice leagueId={leagueId} />
    </Column>
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false} hasTabBar>
      {isScrollable ? (
        <ScrollView contentContainerStyle={[styles.content, hasLogButton && styles.clearance]}>
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {hasLogButton && !readOnlyReason && (
        <Button
          icon={Plus}
          label={t("common.logMatch")}
          onPress={() => router.navigate(`/league/${leagueId}/log`)}
          style={styles.logButton}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: getSpace(2) },
  titleRow: { minHeight: MIN_TOUCH_SIZE },
  accessory: { maxWidth: "50%" },
  content: {
    flexGrow: 1,
    gap: getSpace(5),
    paddingHorizontal: GUTTER,
    paddingVertical: getSpace(2),
  },
  clearance: { paddingBottom: LOG_BUTTON_CLEARANCE },
  logButton: {
    position: "absolute",
    right: GUTTER,
    bottom: getSpace(4),
    maxWidth: "88%",
    boxShadow: "0 6px 16px rgba(17, 26, 44, 0.28)",
  },
});
