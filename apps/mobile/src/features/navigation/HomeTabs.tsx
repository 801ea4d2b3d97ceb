import Dices from "lucide-react-native/icons/dices";
import Settings from "lucide-react-native/icons/settings";
import Shield from "lucide-react-native/icons/shield";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TabNavigator } from "./TabNavigator";

export function HomeTabs(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabNavigator
      tabs={[
        { name: "leagues", label: t("leagues.tabs.leagues"), icon: Shield },
        { name: "tools", label: t("leagues.tabs.tools"), icon: Dices },
        { name: "settings", label: t("leagues.tabs.settings"), icon: Settings },
      ]}
    />
  );
}
