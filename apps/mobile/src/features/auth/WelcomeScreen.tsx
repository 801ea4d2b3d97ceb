import { useRouter } from "expo-router";
import Dices from "lucide-react-native/icons/dices";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { useAccountActions } from "@/sync";
import { Button } from "@/ui/Button";
import { Emblem } from "@/ui/Emblem";
import { Column } from "@/ui/Layout";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";

import { SignInButton } from "./SignInButton";

const MAX_EMBLEM_SIZE = 224;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { startLocalMode } = useAccountActions();
  const { height } = useWindowDimensions();
  return (
    <Screen>
      <Column gap={4} align="center" justify="center" style={styles.brand}>
        <Emblem size={Math.min(MAX_EMBLEM_SIZE, height * 0.27)} />
        <Text variant="largeValue" role="heading" allowFontScaling={false} style={styles.wordmark}>
          {t("common.appName")}
        </Text>
        <Text variant="sheetTitle" color="textMuted" align="center">
          {t("auth.welcome.tagline")}
        </Text>
      </Column>
      <Column gap={2.5}>
        <SignInButton />
        <Button
          variant="secondary"
          label={t("auth.welcome.continueLocally")}
          onPress={startLocalMode}
        />
        <Button
          variant="link"
          icon={Dices}
          label={t("auth.welcome.tools")}
          onPress={() => router.navigate("/game-tools")}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1 },
  wordmark: { letterSpacing: 4, textTransform: "uppercase" },
});
