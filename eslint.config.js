const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const jestPlugin = require("eslint-plugin-jest");

const SERVICES_TYPE = "services/services.model.ts";

/** What each layer may import from the project, besides itself. See docs/architecture.md. */
const ALLOWED_IMPORTS = {
  model: [],
  constants: [],
  locales: [],
  utils: ["model", "locales"],
  services: ["model"],
  store: ["model", "services"],
  hooks: ["store", "model", "utils", "constants", SERVICES_TYPE],
  components: ["hooks", "model", "utils", "constants"],
  app: ["hooks", "components", "constants"],
  "app-root.tsx": ["hooks", "store", "utils", SERVICES_TYPE],
};

const UNSHIPPED_DIRECTORIES = ["dev", "test", "scripts"];
const layers = Object.keys(ALLOWED_IMPORTS);

const layerZones = Object.entries(ALLOWED_IMPORTS).flatMap(([target, allowedImports]) =>
  layers
    .filter((layer) => layer !== target && !allowedImports.includes(layer))
    .map((layer) => ({
      target,
      from: layer,
      except:
        layer === "services" && allowedImports.includes(SERVICES_TYPE)
          ? ["./services.model.ts"]
          : [],
    })),
);

const shippedCodeZone = { target: [...layers, "index.tsx"], from: UNSHIPPED_DIRECTORIES };

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "**/expo-env.d.ts", "android", "ios", "test-results"]),
  expoConfig,
  {
    rules: {
      "import/no-restricted-paths": ["error", { zones: [...layerZones, shippedCodeZone] }],
      "import/order": [
        "error",
        {
          alphabetize: { order: "asc" },
          groups: [["builtin", "external"], "internal", ["parent", "sibling"]],
          "newlines-between": "always",
        },
      ],
      "func-style": ["error", "declaration"],
      "no-nested-ternary": "error",
    },
    settings: { "import/internal-regex": "^@/" },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["test/**"],
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["test/**/*.test.{ts,tsx}"],
    extends: [jestPlugin.configs["flat/recommended"]],
    rules: { "jest/no-conditional-in-test": "error" },
  },
]);
