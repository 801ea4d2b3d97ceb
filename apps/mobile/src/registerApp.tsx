import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import type { ReactElement } from "react";

import { ServicesContext } from "@/services/context";
import type { Services } from "@/services/types";

export function registerApp(services: Services): void {
  const routes = require.context("./app");

  function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  }

  registerRootComponent(App);
}
