import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";

import { AppProviders } from "@/features/navigation/AppProviders";
import { CrashScreen } from "@/features/navigation/CrashScreen";
import { RootNavigator } from "@/features/navigation/RootNavigator";
import { ToolsProvider } from "@/features/tools/ToolsProvider";
import { AccountProvider } from "@/sync";

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <AccountProvider>
        <ToolsProvider>
          <RootNavigator />
        </ToolsProvider>
      </AccountProvider>
    </AppProviders>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <AppProviders>
      <CrashScreen onRetry={retry} />
    </AppProviders>
  );
}
