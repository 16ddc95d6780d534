import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig } from "eslint/config";
import globals from "globals";

const APP_SOURCE = "apps/mobile/src";

/** Import direction: a layer may import only the layers that follow it. */
const LAYERS = ["app", "components", "hooks", "providers", "state", "services", "storage"];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./${APP_SOURCE}/${layer}`,
  from: LAYERS.slice(0, index + 1).map((name) =>
    name === "app" ? "./apps/mobile/app" : `./${APP_SOURCE}/${name}`
  ),
  message: `Imports go one way: ${LAYERS.join(" → ")}.`
}));

const missingInHermes = [
  { property: "toSorted" },
  { property: "toArray", allowObjects: ["Children"] },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  { object: "Iterator", property: "from" },
  ...["PluralRules", "ListFormat", "RelativeTimeFormat", "Segmenter"].map((property) => ({
    object: "Intl",
    property
  }))
].map((entry) => ({ ...entry, message: "Hermes does not implement it." }));

const iteratorHelperCall = {
  selector:
    "CallExpression[callee.property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop)$/]" +
    "[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]" +
    ":not([callee.object.callee.object.name='Object'])",
  message: "Hermes does not implement iterator helpers. Spread the iterator into an array."
};

export default defineConfig([
  { ignores: ["**/dist/", "**/dist-*/", "**/.expo/", "test-results/", "playwright-report/"] },
  expoConfig,
  {
    rules: {
      // TypeScript reports these four, and they parse every dependency.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off"
    }
  },
  {
    files: ["apps/mobile/{app,src}/**/*.{ts,tsx}", "apps/mobile/index.tsx", "packages/domain/src/**/*.ts"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "no-restricted-properties": ["error", ...missingInHermes],
      "no-restricted-syntax": ["error", iteratorHelperCall],
      "import/no-restricted-paths": [
        "error",
        {
          basePath: import.meta.dirname,
          zones: [
            ...layerZones,
            { target: "./packages/domain", from: "./apps" },
            { target: ["./apps", "./packages"], from: ["./dev", "./e2e", "./bench", "./apps/mobile/test"] }
          ]
        }
      ]
    }
  },
  {
    files: ["apps/mobile/{app,src}/**/*.{ts,tsx}"],
    ignores: ["**/*.web.{ts,tsx}"],
    rules: {
      "no-restricted-globals": [
        "error",
        "window",
        "document",
        "navigator",
        "localStorage",
        "indexedDB",
        "fetch"
      ]
    }
  },
  {
    files: ["packages/domain/src/**/*.ts"],
    rules: {
      "no-restricted-imports": ["error", { patterns: ["react*", "expo*", "node:*"] }],
      "no-restricted-properties": [
        "error",
        ...missingInHermes,
        { object: "Math", property: "random", message: "Take a randomSeed parameter." },
        { object: "Date", property: "now", message: "Take a timestamp parameter." }
      ]
    }
  },
  {
    // The type checker does not read these files.
    files: ["**/test/**", "e2e/**", "bench/**"].map((pattern) => `${pattern}/*.{ts,tsx}`),
    languageOptions: { globals: { ...globals.node, ...globals.browser, ...globals.jest } },
    rules: { "no-undef": "error", "import/named": "error" }
  },
  { files: ["**/*.{js,cjs,mjs}"], languageOptions: { globals: { ...globals.node, ...globals.jest } } }
]);
