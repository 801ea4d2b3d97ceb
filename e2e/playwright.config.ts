import { defineConfig } from "@playwright/test";

import { baseConfig } from "./support/baseConfig";

export default defineConfig({
  ...baseConfig,
  projects: [
    { name: "app", testMatch: "**/*.{spec,test}.ts", testIgnore: "**/e2e/sync/**" },
    // These drive the app's sync engine from Node and open no browser.
    { name: "sync", testDir: "sync" },
  ],
});
