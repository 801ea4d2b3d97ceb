import { useRouter } from "expo-router";
import ShieldOff from "lucide-react-native/icons/shield-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSyncStatus } from "@/sync";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { LoadingState } from "@/ui/LoadingState";
import { Screen } from "@/ui/Screen";

/** For a link to a league that the device lacks, and for a league that leaves it while open. */
export function MissingLeagueScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { phase } = useSyncStatus();
  return (
    <Screen
      footer={
        <Button label={t("common.notFound.action")} onPress={() => router.dismissTo("/leagues")} />
      }
    >
      {phase === "syncing" ? (
        <LoadingState message={t("leagues.list.loading")} />
      ) : (
        <EmptyState
          icon={ShieldOff}
          title={t("leagues.missing.title")}
          message={t("leagues.missing.message")}
        />
      )}
    </Screen>
  );
}
