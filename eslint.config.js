const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

/** Modules of src/, highest layer first. A module imports only from later layers and its own. */
const LAYERS = [
  ["navigation"],
  ["leagues"],
  ["groups"],
  ["draws", "matches", "backup"],
  ["attendance"],
  ["players", "settings", "sharing", "crash-reports"],
  ["components", "database"],
  ["services", "theme", "lib"],
];

const layerZones = LAYERS.slice(1).map((modules, index) => ({
  target: modules.map((name) => `./src/${name}`),
  from: LAYERS.slice(0, index + 1).flatMap((higherModules) => higherModules.map((name) => `./src/${name}`)),
  message: "Imports point from higher layers to lower ones; see docs/architecture.md.",
}));

const HERMES_MESSAGE = "Hermes does not implement this built-in.";

module.exports = defineConfig([
  expoConfig,
  { ignores: ["dist", ".expo", "screenshots", "test-results"] },
  {
    settings: { "import/resolver": { typescript: true } },
    rules: {
      "import/order": [
        "error",
        {
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          "newlines-between": "always",
          groups: [["builtin", "external"], "internal", ["parent", "sibling", "index"]],
          alphabetize: { order: "asc" },
        },
      ],
    },
  },
  {
    files: ["*.js", "scripts/**"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["src/**/*.{ts,tsx}", "dev/**/*.{ts,tsx}", "benchmarks/**/*.ts", "index.ts"],
    ignores: ["**/__tests__/**"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["src/**/*.{ts,tsx}", "index.ts"],
    ignores: ["**/__tests__/**"],
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-default-export": "error",
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, { target: ["./src", "./index.ts"], from: "./dev" }] },
      ],
      "no-restricted-globals": ["error", "window", "document", "localStorage", "crypto", "Iterator"],
      "no-restricted-imports": [
        "error",
        { name: "lodash", message: 'Import one function ("lodash/groupBy") to keep the bundle small.' },
        { name: "@expo/vector-icons", message: "Use Icon from @/components/ui; this entry bundles every icon set." },
      ],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: HERMES_MESSAGE },
        { object: "Object", property: "groupBy", message: HERMES_MESSAGE },
        { object: "Map", property: "groupBy", message: HERMES_MESSAGE },
        { object: "Intl", property: "PluralRules", message: HERMES_MESSAGE },
        { object: "Intl", property: "Segmenter", message: HERMES_MESSAGE },
        { object: "Intl", property: "RelativeTimeFormat", message: HERMES_MESSAGE },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object'][property.name=/^(map|filter|reduce|some|every|find|flatMap|forEach|take|drop|toArray)$/]",
          message: "Hermes does not implement iterator helpers; spread the iterator into an array first.",
        },
      ],
    },
  },
]);
