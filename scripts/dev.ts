import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";

import { DEV_API_PORT, DEV_METRO_PORT } from "../apps/mobile/dev/ports";

const children = new Set<ChildProcess>();

function stopAll(exitCode: number): void {
  process.exitCode ??= exitCode;
  children.forEach((child) => child.kill());
}

function startProcess(command: string, args: string[], stdin: "inherit" | "ignore"): ChildProcess {
  const child = spawn(command, args, { stdio: [stdin, "inherit", "inherit"] });
  children.add(child);
  child.on("exit", () => children.delete(child));
  child.on("error", (error) => {
    console.error(`Cannot run ${command}: ${error.message}`);
    stopAll(1);
  });
  return child;
}

/** Starts a process whose exit stops the others. */
function startService(...args: Parameters<typeof startProcess>): void {
  startProcess(...args).on("exit", (exitCode) => stopAll(exitCode ?? 0));
}

async function main(): Promise<void> {
  process.on("SIGINT", () => stopAll(0));
  process.on("SIGTERM", () => stopAll(0));

  const serveCommand = [
    "python",
    "-m",
    "dev.serve",
    "--host",
    "0.0.0.0",
    "--port",
    String(DEV_API_PORT),
  ];
  startService("poetry", ["-C", "apps/api", "run", ...serveCommand], "ignore");

  // The seed script waits until the server answers.
  const seed = startProcess("tsx", ["apps/mobile/dev/demo/seed.ts"], "ignore");
  const [seedExitCode] = await once(seed, "exit");
  if (seedExitCode !== 0) stopAll(1);
  if (process.exitCode !== undefined) return;

  // Expo gets the terminal's input, for its keyboard commands.
  startService("expo", ["start", "--port", String(DEV_METRO_PORT), "apps/mobile/dev"], "inherit");
}

void main();
