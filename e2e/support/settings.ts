import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");

/** Every other port, name and directory of a run derives from this, so runs can overlap. */
export const API_PORT = Number(process.env.E2E_API_PORT ?? 8100);
export const API_URL = `http://localhost:${API_PORT}`;

export const EXPORTED_APP_PORT = API_PORT + 1000;
export const APP_URL = process.env.E2E_APP_URL ?? `http://localhost:${EXPORTED_APP_PORT}`;

export const RUN_DIRECTORY = path.join(ROOT_DIRECTORY, "test-results", String(API_PORT));

/** A database of this run's own, on the server that `DATABASE_URL` names. */
export function getDatabaseUrl(port = API_PORT): string {
  const url = new URL(process.env.DATABASE_URL ?? "postgresql:///palmares_dev");
  url.pathname = `/palmares_e2e_${port}`;
  return url.toString();
}
