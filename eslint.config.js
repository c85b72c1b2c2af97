const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const typescriptEslint = require("typescript-eslint");

const TEST_FILES = ["**/*.test.ts", "**/*.test.tsx", "test/**", "e2e/**", "playwright.config.ts"];
const TOOL_FILES = ["dev/**", "benchmarks/**", "scripts/**", "*.config.js", "app.config.ts"];

/** From the top down. A layer may import only from its own level and from those below it. */
const LAYERS = [
  ["dev", "test", "e2e", "benchmarks"],
  ["navigation"],
  ["screens"],
  ["components", "hooks"],
  ["store"],
  ["services", "templates"],
  ["domain", "utils", "locales", "constants", "types"],
];

const LAYER_ZONES = LAYERS.slice(1).map((directories, index) => ({
  target: directories,
  from: LAYERS.slice(0, index + 1).flat(),
}));

const MISSING_IN_HERMES = [
  ...["toSorted", "formatToParts"].map((property) => ({ property })),
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  ...[
    "DisplayNames",
    "ListFormat",
    "PluralRules",
    "RelativeTimeFormat",
    "Segmenter",
    "supportedValuesOf",
  ].map((property) => ({ object: "Intl", property })),
].map((restriction) => ({ ...restriction, message: "Hermes does not implement it." }));

module.exports = defineConfig([
  globalIgnores([
    "server",
    "**/dist",
    "**/.expo",
    "android",
    "ios",
    "assets",
    "types/api.ts",
    "test-results",
  ]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: "error" },
    rules: {
      "no-nested-ternary": "error",
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", ["parent", "sibling", "index"]],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      // TypeScript checks these, and much faster.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  // Playwright requires the pattern even for a fixture without dependencies.
  { files: ["e2e/**"], rules: { "no-empty-pattern": "off" } },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: TEST_FILES,
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/await-thenable": "error",
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-empty-object-type": "error",
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: [...TEST_FILES, ...TOOL_FILES],
    rules: {
      "import/no-restricted-paths": ["error", { zones: LAYER_ZONES }],
      "no-console": "error",
      "no-restricted-globals": [
        "error",
        "window",
        "document",
        "navigator",
        "localStorage",
        "Temporal",
        "__DEV__",
      ],
      "no-restricted-imports": [
        "error",
        { name: "@shopify/flash-list", importNames: ["FlashList"], message: "Use RecyclingList." },
      ],
      "no-restricted-properties": ["error", ...MISSING_IN_HERMES],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "MemberExpression[property.name=/^(map|filter|flatMap|reduce|some|every|find|forEach|toArray)$/] > CallExpression[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]",
          message: "Hermes has no iterator helpers; spread the iterator into an array first.",
        },
      ],
    },
  },
  { files: ["components/lists/RecyclingList.tsx"], rules: { "no-restricted-imports": "off" } },
]);
