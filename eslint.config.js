const expo = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

// Imports run one way: app → components → hooks → lib → constants → shared ← server.
const LAYERS = ["app", "components", "hooks", "lib", "constants", "shared"];
const zones = [
  ...LAYERS.map((layer, at) => ({ target: `./${layer}`, from: [...LAYERS.slice(0, at), "server"] })),
  { target: "./server", from: LAYERS.slice(0, -1) },
  {
    target: ["./app", "./components", "./hooks", "./lib/!(api)/**", "./lib/*.ts", "./lib/api/*.ts"],
    from: ["lib/api/fake"],
  },
].map(({ target, from }) => ({ target, from: [...from, "tests"].map((folder) => `./${folder}`) }));

module.exports = defineConfig([
  globalIgnores(["dist", ".cache", ".data", ".expo", "test-results", "android", "ios"]),
  expo,
  {
    settings: { "import/resolver": { typescript: true } },
    rules: {
      "import/no-restricted-paths": ["error", { zones }],
      "import/no-named-as-default-member": "off",
      "import/no-named-as-default": "off",
      "import/namespace": "off",
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
    },
  },
  { files: ["*.js", "scripts/**", "server/**", "tests/**"], languageOptions: { globals: globals.node } },
  {
    files: ["app.config.ts", "scripts/**", "server/**", "tests/**"],
    rules: { "expo/no-dynamic-env-var": "off", "expo/no-env-var-destructuring": "off" },
  },
]);
