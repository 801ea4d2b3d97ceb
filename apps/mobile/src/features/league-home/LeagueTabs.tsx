import ListOrdered from "lucide-react-native/icons/list-ordered";
import ScrollText from "lucide-react-native/icons/scroll-text";
import Trophy from "lucide-react-native/icons/trophy";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TabNavigator } from "../navigation/TabNavigator";

export function LeagueTabs(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabNavigator
      tabs={[
        { name: "standings", label: t("leagues.tabs.standings"), icon: ListOrdered },
        { name: "matches", label: t("leagues.tabs.matches"), icon: ScrollText },
        { name: "championships", label: t("leagues.tabs.championships"), icon: Trophy },
        { name: "members", label: t("leagues.tabs.members"), icon: Users },
      ]}
    />
  );
}
