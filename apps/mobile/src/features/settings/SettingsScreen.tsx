import { useRouter } from "expo-router";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useServices } from "@/services/context";
import { useAccount } from "@/sync";
import { getSpace } from "@/theme";
import { Card } from "@/ui/Card";
import { Heading } from "@/ui/Heading";
import { Column } from "@/ui/Layout";
import { MenuRow } from "@/ui/MenuRow";
import { Screen } from "@/ui/Screen";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";

import { AccountSection } from "./AccountSection";
import { LanguageSection } from "./LanguageSection";
import { NotificationSection } from "./NotificationSection";
import { ProfileCard } from "./ProfileCard";
import { SignInButton } from "../auth/SignInButton";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { version } = useServices().config;
  const { status, user } = useAccount();
  return (
    <Screen hasTabBar>
      <Column style={styles.heading}>
        <Heading title={t("leagues.tabs.settings")} />
      </Column>
      {status === "signedIn" ? (
        <ProfileCard user={user} />
      ) : (
        <SignInCard isExpired={status === "expired"} />
      )}
      <LanguageSection />
      {user && <NotificationSection />}
      {user && <AccountSection />}
      <Section title={t("settings.about")}>
        <MenuRow
          icon={FileText}
          label={t("settings.licences")}
          onPress={() => router.navigate("/licences")}
        />
      </Section>
      <Text variant="caption" color="textMuted" align="center">
        {t("common.appName")} · {t("settings.version", { version })}
      </Text>
    </Screen>
  );
}

function SignInCard({ isExpired }: { isExpired: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card isFramed>
      <Text variant="sheetTitle">
        {t(isExpired ? "settings.expiredTitle" : "settings.localTitle")}
      </Text>
      <Text variant="caption" color="textMuted">
        {t(isExpired ? "sync.summary.expired" : "settings.localMessage")}
      </Text>
      <SignInButton />
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: getSpace(4) } });
