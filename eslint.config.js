const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

// Each layer may import only from the layers after it.
const LAYERS = ["tests", "dev", "app", "components", "hooks", "context", "lib", "constants"];

const importZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./${layer}`,
  from: LAYERS.slice(0, index + 1).map((outerLayer) => `./${outerLayer}`),
}));

module.exports = defineConfig([
  { ignores: ["**/dist", "**/.expo", "server", "test-results", "lib/api/schema.d.ts"] },
  expoConfig,
  {
    rules: {
      "import/no-restricted-paths": [
        "error",
        { zones: [...importZones, { target: ["./index.tsx", "./AppRoot.tsx"], from: "./dev" }] },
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
    ignores: ["tests/**"],
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      // Node and Chromium have these and Hermes does not, so no test would notice their use.
      "no-restricted-properties": [
        "error",
        { property: "toSorted" },
        { object: "Object", property: "groupBy" },
        { object: "Intl", property: "RelativeTimeFormat" },
        { object: "Intl", property: "ListFormat" },
        { object: "Intl", property: "Segmenter" },
        { object: "AbortSignal", property: "any" },
        { object: "AbortSignal", property: "timeout" },
        { property: "throwIfAborted" },
      ],
    },
  },
]);
