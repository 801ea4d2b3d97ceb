import { defineConfig, globalIgnores } from "eslint/config";
import expoConfig from "eslint-config-expo/flat.js";

const APP_SOURCE = "apps/mobile/src";

/** What each directory of the app's source may import from the others. */
const ALLOWED_IMPORTS = {
  features: ["sync", "storage", "api", "services", "i18n", "ui", "theme.ts"],
  sync: ["storage", "api", "services", "i18n"],
  storage: ["services"],
  api: ["services"],
  i18n: ["storage", "services"],
  services: ["theme.ts"],
  ui: ["theme.ts"],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowed]) => ({
    target: `${APP_SOURCE}/${directory}`,
    from: APP_SOURCE,
    except: [directory, ...allowed].map((name) => `./${name}`),
    message: `src/${directory} may import only ${allowed.join(", ")}.`,
  })),
  {
    target: [APP_SOURCE, "apps/mobile/index.ts"],
    from: ["apps/mobile/dev", "apps/mobile/test", "e2e"],
    message: "The release must build with dev/ and the tests deleted.",
  },
  { target: "packages", from: "apps/mobile", message: "Packages must not depend on the app." },
];

const HERMES_MESSAGE = "Hermes does not implement this.";

const missingHermesProperties = [
  ...["toSorted", "toReversed", "toSpliced"].map((property) => ({ property })),
  ...["RelativeTimeFormat", "ListFormat", "Segmenter", "DisplayNames"].map((property) => ({
    object: "Intl",
    property,
  })),
  { object: "crypto", property: "randomUUID" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const routerPushRestriction = {
  object: "router",
  property: "push",
  message: "Use router.navigate, which opens one screen on a double tap.",
};

const restrictedSyntax = [
  { selector: "CallExpression[callee.property.name='with']", message: HERMES_MESSAGE },
  { selector: "Property[key.name='signDisplay']", message: HERMES_MESSAGE },
  {
    // An object with a computed value, such as a theme colour or a measured width, is allowed.
    selector:
      "JSXAttribute[name.name=/^style$|Style$/] ObjectExpression > Property[value.type='Literal']",
    message: "Move constant styles to a style sheet.",
  },
];

const rootImportRestrictions = [
  { name: "lucide-react-native", message: "Import lucide-react-native/icons/<name>." },
  ...["cinzel", "ibm-plex-mono", "marcellus"].map((family) => ({
    name: `@expo-google-fonts/${family}`,
    message: `Import @expo-google-fonts/${family}/<weight>.`,
  })),
].map((restriction) => ({ ...restriction, allowTypeImports: true }));

export default defineConfig([
  globalIgnores([
    "apps/api/",
    "apps/mobile/{,dev/}{ios,android}/",
    "**/{.expo,dist}/",
    "**/expo-env.d.ts",
    "packages/api-schema/src/generated.ts",
    "{playwright-report,screenshots,test-results}/",
  ]),
  expoConfig,
  {
    settings: {
      "import/ignore": ["node_modules"],
      "import/internal-regex": "^@/",
      "import/resolver": {
        typescript: { project: `${import.meta.dirname}/apps/mobile/tsconfig.json` },
      },
    },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        { basePath: import.meta.dirname, zones: importZones },
      ],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          alphabetize: { order: "asc", caseInsensitive: true },
          "newlines-between": "always",
        },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    name: "Type-checked source",
    files: ["{apps/mobile/{src,dev},packages/core/src,bench,scripts,e2e/support}/**/*.{ts,tsx}"],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      "@typescript-eslint/await-thenable": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/switch-exhaustiveness-check": [
        "error",
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    name: "Code that runs on a phone",
    files: [`{${APP_SOURCE},packages/core/src}/**/*.{ts,tsx}`],
    rules: {
      "@typescript-eslint/no-restricted-imports": ["error", { paths: rootImportRestrictions }],
      "import/no-nodejs-modules": "error",
      "no-restricted-globals": ["error", "Buffer", "document", "localStorage"],
      "no-restricted-properties": ["error", ...missingHermesProperties, routerPushRestriction],
      "no-restricted-syntax": ["error", ...restrictedSyntax],
    },
  },
  {
    name: "Playwright",
    files: ["e2e/**"],
    // A fixture must destructure its first parameter, and its `use` callback is not React's hook.
    rules: { "no-empty-pattern": "off", "react-hooks/rules-of-hooks": "off" },
  },
]);
