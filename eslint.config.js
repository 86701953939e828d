const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const typescriptEslint = require("typescript-eslint");

const SOURCE = "apps/mobile/src";
const TEST_FILES = ["**/*.test.{ts,tsx}", "apps/mobile/{tests,e2e}/**"];

// A feature may import only the features before it.
const FEATURES = [
  "catalogue",
  "calculator",
  "candidate",
  "admission",
  "explore",
  "lists",
  "robot",
  "home",
  "settings",
].map((feature) => `${SOURCE}/features/${feature}`);

const importZones = [
  {
    target: ["components", "theme", "i18n", "lib"].map((directory) => `${SOURCE}/${directory}`),
    from: [`${SOURCE}/features`, `${SOURCE}/screens`, `${SOURCE}/navigation`],
  },
  ...FEATURES.map((target, index) => ({
    target,
    from: [...FEATURES.slice(index + 1), `${SOURCE}/screens`, `${SOURCE}/navigation`],
  })),
  { target: SOURCE, from: ["apps/mobile/dev", "apps/mobile/tests"] },
];

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "apps/mobile/e2e/output", `${SOURCE}/types/api.ts`]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: { project: "apps/mobile/tsconfig.json" } } },
    rules: {
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: "asc", caseInsensitive: true },
          "newlines-between": "always",
        },
      ],
      "no-nested-ternary": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescriptEslint.configs.strict],
    // tsc checks these faster.
    rules: { "import/namespace": "off", "import/default": "off" },
  },
  {
    files: [`${SOURCE}/**`],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": ["error", { zones: importZones }],
      "no-console": "error",
      "no-restricted-properties": [
        "error",
        { property: "toUpperCase", message: "It maps Turkish i to I instead of İ." },
        { property: "localeCompare", message: "It is slow on Hermes; use compareTurkish." },
      ],
    },
  },
  { files: TEST_FILES, rules: { "@typescript-eslint/no-require-imports": "off" } },
  {
    // Only Metro inlines environment variables; these files run on Node.
    files: ["scripts/**", "apps/mobile/{backtest,benchmarks}/**", ...TEST_FILES],
    rules: { "expo/no-dynamic-env-var": "off" },
  },
]);
