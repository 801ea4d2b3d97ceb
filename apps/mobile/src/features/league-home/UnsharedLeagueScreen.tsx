import Lock from "lucide-react-native/icons/lock";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";

import { LeagueTopBar } from "./LeagueTopBar";
import { useCurrentLeague } from "./useCurrentLeague";
import { SignInButton } from "../auth/SignInButton";

/** Replaces a screen that needs the server, in a local-only or read-only league. */
export function UnsharedLeagueScreen(): ReactElement {
  const { t } = useTranslation();
  const { readOnlyReason } = useCurrentLeague();
  if (readOnlyReason) {
    return (
      <Screen header={<LeagueTopBar />}>
        <EmptyState
          icon={Lock}
          title={t("leagues.unshared.readOnlyTitle")}
          message={t(`sync.readOnly.${readOnlyReason}`)}
        />
      </Screen>
    );
  }
  return (
    <Screen header={<LeagueTopBar />} footer={<SignInButton />}>
      <EmptyState
        icon={Smartphone}
        title={t("leagues.unshared.localTitle")}
        message={t("leagues.list.localNotice")}
      />
    </Screen>
  );
}
