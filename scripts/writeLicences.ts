// Writes the licence of each direct dependency of the app, for its Licences screen.

import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

interface Manifest {
  license?: string;
  dependencies?: Record<string, string>;
}

const WORKSPACES = ["apps/mobile", "packages/core"];
const OUTPUT_PATH = "apps/mobile/src/features/settings/licences.generated.json";

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(join(directory, "package.json"), "utf8")) as Manifest;
}

function readLicence(packageName: string, workspace: string): object {
  const [directory = ""] = [workspace, "."]
    .map((root) => join(root, "node_modules", packageName))
    .filter((candidate) => existsSync(candidate));
  const text = readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .sort()
    .map((fileName) => readFileSync(join(directory, fileName), "utf8").trim())
    .join("\n\n");
  return { packageName, identifier: readManifest(directory).license, text };
}

const workspaceByPackageName = new Map(
  WORKSPACES.flatMap((workspace) =>
    Object.keys(readManifest(workspace).dependencies ?? {}).map(
      (name) => [name, workspace] as const,
    ),
  ),
);
const licences = [...workspaceByPackageName]
  .filter(([packageName]) => !packageName.startsWith("@palmares/"))
  .sort()
  .map(([packageName, workspace]) => readLicence(packageName, workspace));

writeFileSync(OUTPUT_PATH, `${JSON.stringify(licences, null, 2)}\n`);
