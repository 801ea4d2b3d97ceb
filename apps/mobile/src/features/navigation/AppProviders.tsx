import { Cinzel_600SemiBold } from "@expo-google-fonts/cinzel/600SemiBold";
import { IBMPlexMono_400Regular } from "@expo-google-fonts/ibm-plex-mono/400Regular";
import { IBMPlexMono_500Medium } from "@expo-google-fonts/ibm-plex-mono/500Medium";
import { Marcellus_400Regular } from "@expo-google-fonts/marcellus/400Regular";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { I18nextProvider, useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { createI18n, resolveLocale } from "@/i18n/createI18n";
import { useServices } from "@/services/context";
import { readPreferences } from "@/storage/preferences";
import { UiLabelsContext } from "@/ui/labels";
import { ToastProvider } from "@/ui/Toast";

void SplashScreen.preventAutoHideAsync();

function createQueryClient(): QueryClient {
  // Requests run even when the device reports no network, so that they fail with a message
  // instead of pausing.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false },
      mutations: { networkMode: "always" },
    },
  });
}

/** Fonts, translations and the other context that does not depend on an account. */
export function AppProviders({ children }: { children: ReactNode }): ReactElement | null {
  const services = useServices();
  const [queryClient] = useState(createQueryClient);
  const [i18n] = useState(() =>
    createI18n(resolveLocale(readPreferences(services).language, services.getLanguageTags())),
  );
  const [areFontsLoaded, fontError] = useFonts({
    Cinzel_600SemiBold,
    IBMPlexMono_400Regular,
    IBMPlexMono_500Medium,
    Marcellus_400Regular,
  });
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <UiLabelsProvider>
            <ToastProvider>{children}</ToastProvider>
          </UiLabelsProvider>
        </QueryClientProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

function UiLabelsProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const labels = {
    close: t("common.close"),
    cancel: t("common.cancel"),
    search: t("common.search"),
  };
  return <UiLabelsContext value={labels}>{children}</UiLabelsContext>;
}

const styles = StyleSheet.create({ root: { flex: 1 } });
