import { useRouter } from "expo-router";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Copy from "lucide-react-native/icons/copy";
import ImageIcon from "lucide-react-native/icons/image";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Share2 from "lucide-react-native/icons/share-2";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { useApi } from "@/api";
import { regenerateJoinCode } from "@/api/leagues";
import { useServices } from "@/services/context";
import { getSpace, RADIUS, themeColors } from "@/theme";
import { Button } from "@/ui/Button";
import { ButtonRow } from "@/ui/ButtonRow";
import { Card } from "@/ui/Card";
import { EmptyState } from "@/ui/EmptyState";
import { Heading } from "@/ui/Heading";
import { Column } from "@/ui/Layout";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { useToast } from "@/ui/Toast";
import { TopBar } from "@/ui/TopBar";

import { useIsShared } from "../league-home/leagueAccess";
import { RequestDialog } from "../league-home/RequestDialog";
import { UnsharedLeagueScreen } from "../league-home/UnsharedLeagueScreen";
import { useCurrentLeague } from "../league-home/useCurrentLeague";
import { InvitationShareSheet } from "../share-cards/InvitationShareSheet";

const QR_CODE_SIZE = 148;

export function InviteScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { id, name, joinCode } = useCurrentLeague().records.league;
  const isShared = useIsShared();
  if (!isShared) return <UnsharedLeagueScreen />;

  const openLeague = (): void => router.dismissTo(`/league/${id}/standings`);
  const header = <TopBar backLabel={name} onBack={openLeague} />;
  if (joinCode !== null) return <Invitation header={header} joinCode={joinCode} />;
  return (
    <Screen header={header} footer={<Button label={t("common.continue")} onPress={openLeague} />}>
      <EmptyState
        icon={CloudUpload}
        title={t("leagues.invite.pendingTitle")}
        message={t("leagues.invite.pendingMessage")}
      />
    </Screen>
  );
}

function Invitation({
  header,
  joinCode,
}: {
  header: ReactElement;
  joinCode: string;
}): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const { config, sharing } = useServices();
  const showToast = useToast();
  const { records, isOwner } = useCurrentLeague();
  const { id, name } = records.league;
  const [openSheet, setOpenSheet] = useState<"card" | "regenerate" | null>(null);
  const link = `${config.publicUrl}/join/${joinCode}`;

  function reportFailure(): void {
    showToast(t("errors.unexpected"));
  }

  function shareLink(): void {
    const message = t("leagues.invite.shareMessage", { name, code: joinCode, link });
    sharing.shareText(message).catch(reportFailure);
  }

  function copyLink(): void {
    sharing.copyText(link).then(() => showToast(t("leagues.invite.copied")), reportFailure);
  }

  return (
    <Screen
      header={header}
      footer={<Button icon={Share2} label={t("leagues.invite.shareLink")} onPress={shareLink} />}
    >
      <Heading title={t("leagues.invite.title")} subtitle={t("leagues.invite.message")} />
      <Card isFramed style={styles.card}>
        <Column align="center">
          <Text variant="label" color="accentText">
            {t("leagues.invite.code")}
          </Text>
          <Text
            selectable
            aria-label={t("leagues.invite.codeLabel", { code: [...joinCode].join(" ") })}
            variant="largeValue"
            style={styles.code}
          >
            {joinCode}
          </Text>
        </Column>
        <View accessible role="img" aria-label={t("leagues.invite.qrLabel")} style={styles.qrCode}>
          <QRCode value={link} size={QR_CODE_SIZE} color={themeColors.light.primary} />
        </View>
        <Text selectable variant="caption" color="textMuted" align="center">
          {link}
        </Text>
      </Card>
      <Column gap={1}>
        <ButtonRow>
          <Button
            variant="secondary"
            icon={Copy}
            label={t("leagues.invite.copy")}
            onPress={copyLink}
          />
          <Button
            variant="secondary"
            icon={ImageIcon}
            label={t("leagues.invite.shareCard")}
            onPress={() => setOpenSheet("card")}
          />
        </ButtonRow>
        {isOwner && (
          <Button
            variant="link"
            icon={RefreshCw}
            label={t("leagues.invite.regenerate")}
            onPress={() => setOpenSheet("regenerate")}
          />
        )}
      </Column>
      <InvitationShareSheet
        joinCode={joinCode}
        link={link}
        isOpen={openSheet === "card"}
        onClose={() => setOpenSheet(null)}
      />
      {openSheet === "regenerate" && (
        <RequestDialog
          title={t("leagues.invite.regenerateTitle")}
          message={t("leagues.invite.regenerateMessage")}
          confirmLabel={t("leagues.invite.regenerateConfirm")}
          isDestructive
          sendRequest={() => regenerateJoinCode(api, id)}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", paddingVertical: getSpace(5) },
  code: { letterSpacing: 6 },
  // Scanners need a light quiet zone in both themes.
  qrCode: {
    padding: getSpace(3),
    borderRadius: RADIUS,
    backgroundColor: themeColors.light.surface,
  },
});
