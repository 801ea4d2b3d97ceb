import { type Href, Stack, useRouter } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect } from "react";

import { useServices } from "@/services/context";
import { useAccount } from "@/sync";

import { AppStack } from "./AppStack";

export function RootNavigator(): ReactElement {
  const router = useRouter();
  const { notifications } = useServices();
  const { status } = useAccount();

  useEffect(() => {
    if (status === "expired") router.navigate("/sign-in");
  }, [router, status]);

  useEffect(
    () => notifications.subscribeToTaps((url) => router.navigate(url as Href)),
    [notifications, router],
  );

  return (
    <>
      <StatusBar style="auto" />
      <AppStack>
        <Stack.Screen name="index" />
        <Stack.Protected guard={status === "signedOut"}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
        <Stack.Protected guard={status !== "signedOut"}>
          <Stack.Screen name="(home)" />
          <Stack.Screen name="league/[leagueId]" />
          <Stack.Screen name="create-league" />
          <Stack.Screen name="restore" />
          <Stack.Screen name="sync" />
        </Stack.Protected>
      </AppStack>
    </>
  );
}
