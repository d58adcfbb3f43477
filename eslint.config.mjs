import { defineConfig, globalIgnores } from "eslint/config";
import expoConfig from "eslint-config-expo/flat.js";

const SOURCE = "apps/mobile/src";
// A layer imports only from the layers that follow it.
const LAYERS = ["app", "components", "hooks", "stores", "services", "lib"];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `${SOURCE}/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `${SOURCE}/${upperLayer}`),
}));

export default defineConfig([
  globalIgnores(["**/{.expo,.venv,android,coverage,dist,ios}/", `${SOURCE}/lib/api/schema.ts`]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: { project: "apps/mobile/tsconfig.json" } } },
  },
  {
    files: ["apps/mobile/**/*.{ts,tsx}"],
    ignores: ["**/__tests__/", "**/e2e/"],
    rules: { "@typescript-eslint/no-explicit-any": "error" },
  },
  {
    files: [`${SOURCE}/**`, "apps/mobile/index.tsx"],
    ignores: [`${SOURCE}/__tests__/**`],
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          basePath: import.meta.dirname,
          zones: [...layerZones, { target: "apps/mobile", from: "apps/mobile/dev" }],
        },
      ],
    },
  },
]);
