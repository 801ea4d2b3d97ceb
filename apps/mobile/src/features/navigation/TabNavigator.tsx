import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";

import { type Tab, TabBar } from "@/ui/TabBar";

/** Bottom tabs with the app's own bar. Each tab's `name` is a route beside the layout. */
export function TabNavigator({ tabs }: { tabs: readonly Tab[] }): ReactElement {
  return (
    <Tabs
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <TabBar
          tabs={tabs}
          selectedName={state.routes[state.index]?.name}
          onSelect={(name) => navigation.navigate(name)}
        />
      )}
    />
  );
}
