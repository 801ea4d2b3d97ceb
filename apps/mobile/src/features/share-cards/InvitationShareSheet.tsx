import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { useCurrentLeague } from "@/features/league-home/useCurrentLeague";
import { fonts, themeColors } from "@/theme";
import { Column } from "@/ui/Layout";
import { Text } from "@/ui/Text";

import { CardFrame } from "./CardFrame";
import { ShareCardSheet, type ShareSheetProps } from "./ShareCardSheet";

interface InvitationShareSheetProps extends ShareSheetProps {
  joinCode: string;
  link: string;
}

export function InvitationShareSheet({
  joinCode,
  link,
  ...sheetProps
}: InvitationShareSheetProps): ReactElement {
  const { t } = useTranslation();
  const { league } = useCurrentLeague().records;
  return (
    <ShareCardSheet
      title={t("shareCards.invitation.title")}
      imageName={league.name}
      {...sheetProps}
    >
      <CardFrame
        eyebrow={t("shareCards.invitation.eyebrow")}
        title={league.name}
        subtitle={t("shareCards.invitation.subtitle")}
      >
        <Column align="center">
          <View accessible role="img" aria-label={t("shareCards.invitation.qrCode")}>
            <QRCode
              value={link}
              size={184}
              quietZone={20}
              color={themeColors.dark.background}
              backgroundColor={themeColors.light.background}
            />
          </View>
        </Column>
        <Column gap={1}>
          <Text variant="label" color="textMuted" align="center">
            {t("shareCards.invitation.code")}
          </Text>
          <Text variant="screenTitle" align="center" style={styles.code}>
            {joinCode}
          </Text>
          <Text variant="caption" color="textMuted" align="center">
            {link}
          </Text>
        </Column>
      </CardFrame>
    </ShareCardSheet>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.monoMedium, letterSpacing: 6 },
});
