import { type ChildProcess, execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdirSync } from "node:fs";
import path from "node:path";
import { promisify } from "node:util";

import { expect } from "@playwright/test";

import { API_PORT, getDatabaseUrl, ROOT_DIRECTORY, RUN_DIRECTORY } from "../support/settings";

const PORT = API_PORT + 2000;
const START_TIMEOUT_MS = 90_000;

// A blocked event loop would miss the close of an idle connection, and the next request would fail.
const runCommand = promisify(execFile);

/** A server and database of their own, since a restore would disturb every other test. */
export class RestorableServer {
  readonly url = `http://localhost:${PORT}`;
  private readonly databaseUrl = getDatabaseUrl(PORT);
  private readonly directory = path.join(RUN_DIRECTORY, "restore");
  private readonly backupFile = path.join(this.directory, "backup.dump");
  private readonly options = {
    cwd: path.join(ROOT_DIRECTORY, "apps/api"),
    env: { ...process.env, DATABASE_URL: this.databaseUrl, MEDIA_DIRECTORY: this.directory },
  };
  private process: ChildProcess | undefined;

  async start(): Promise<void> {
    mkdirSync(this.directory, { recursive: true });
    const command = `run python -m dev.serve --port ${PORT} --drop-database-on-exit`;
    this.process = spawn("poetry", command.split(" "), { ...this.options, stdio: "ignore" });
    await expect(async () => {
      expect((await fetch(`${this.url}/health`)).status).toBe(200);
    }).toPass({ timeout: START_TIMEOUT_MS });
  }

  /** Also drops the database. */
  async stop(): Promise<void> {
    if (this.process?.kill()) await once(this.process, "exit");
  }

  async createBackup(): Promise<void> {
    await runCommand("pg_dump", ["--format=custom", `--file=${this.backupFile}`, this.databaseUrl]);
  }

  async restoreBackup(): Promise<void> {
    await runCommand("pg_restore", [
      "--clean",
      "--if-exists",
      "--single-transaction",
      `--dbname=${this.databaseUrl}`,
      this.backupFile,
    ]);
    await runCommand("poetry", ["run", "palmares", "rotate-epoch"], this.options);
  }
}
