import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const APP_DIRECTORY = "apps/mobile";
const PLATFORMS = ["ios", "android"];
const ENTRY_SOURCE = `/${APP_DIRECTORY}/index.ts`;
const FORBIDDEN_SOURCE_PATTERN = new RegExp(`^/${APP_DIRECTORY}/(dev|test)/`);

function exportBundles(): void {
  const platformArgs = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  // The Hermes compiler has no Linux build for Arm.
  const bytecodeArgs =
    process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];
  execFileSync("expo", ["export", "--source-maps", ...platformArgs, ...bytecodeArgs], {
    cwd: APP_DIRECTORY,
    env: { API_URL: "https://palmares.invalid", ...process.env },
    stdio: "inherit",
  });
}

function readBundledSources(platform: string): string[] {
  const directory = path.join(APP_DIRECTORY, "dist/_expo/static/js", platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), "utf8")).sources,
    );
}

exportBundles();
for (const platform of PLATFORMS) {
  const sources = readBundledSources(platform);
  // A change in how Metro writes source paths must not make the next check pass vacuously.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(", ")}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
