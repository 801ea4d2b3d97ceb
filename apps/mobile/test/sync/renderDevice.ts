import type { TestDevice } from "./testDevice";
import { renderApp } from "../support/renderApp";

/** Starts the app on what `device` has stored. `path` is inside its league unless it is absolute. */
export function renderDevice(device: TestDevice, path: string, language?: "es") {
  device.engine.close();
  const url = path.startsWith("/") ? path : `/league/${device.league.leagueId}/${path}`;
  return renderApp({ services: device.services, url, language });
}
