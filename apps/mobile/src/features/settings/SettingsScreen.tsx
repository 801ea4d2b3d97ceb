import { useRouter } from "expo-router";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useServices } from "@/services/context";
import { useAccount } from "@/sync";
import { getSpace } from "@/theme";
import { Button } from "@/ui/Button";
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

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { version } = useServices().config;
  const { user } = useAccount();
  return (
    <Screen hasTabBar>
      <Column style={styles.heading}>
        <Heading title={t("leagues.tabs.settings")} />
      </Column>
      {user ? (
        <ProfileCard user={user} />
      ) : (
        <Card isFramed>
          <Text variant="sheetTitle">{t("settings.localTitle")}</Text>
          <Text variant="caption" color="textMuted">
            {t("settings.localMessage")}
          </Text>
          <Button label={t("auth.welcome.signIn")} onPress={() => router.push("/sign-in")} />
        </Card>
      )}
      <LanguageSection />
      {user && <NotificationSection />}
      {user && <AccountSection />}
      <Section title={t("settings.about")}>
        <MenuRow
          icon={FileText}
          label={t("settings.licences")}
          onPress={() => router.push("/licences")}
        />
      </Section>
      <Text variant="caption" color="textMuted" align="center">
        {t("common.appName")} · {t("settings.version", { version })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: getSpace(4) } });
