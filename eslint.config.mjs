import expoConfig from "eslint-config-expo/flat.js"
import { defineConfig, globalIgnores } from "eslint/config"
import typescriptEslint from "typescript-eslint"

// A directory may import only from the rows after its own.
const LAYERS = [
  ["navigation"],
  ["screens"],
  ["components"],
  ["providers"],
  ["store"],
  ["sync"],
  ["services", "db"],
  ["lib"],
]
const LEAF_DIRECTORIES = ["theme", "locales"]
const TEST_FILES = ["**/*.test.{ts,tsx}"]
const HERMES_MESSAGE = "Hermes does not implement this API."

function restrictImports(files, forbiddenDirectories) {
  const patterns = [
    { regex: "^(@|\\.)/(dev|test)(/|$)", message: "Product code must not import dev/ or test/." },
    { regex: "^\\.\\./", message: "Use the @/ alias, so that the import direction is checked." },
    ...forbiddenDirectories.map((directory) => ({
      regex: `^@/${directory}(/|$)`,
      allowTypeImports: true,
      message: "This import runs against the layer order in eslint.config.mjs.",
    })),
  ]
  return {
    files,
    ignores: TEST_FILES,
    rules: { "@typescript-eslint/no-restricted-imports": ["error", { patterns }] },
  }
}

const importDirectionConfigs = [
  restrictImports(["frontend/index.ts", "frontend/app.tsx"], []),
  ...LAYERS.flatMap((layer, layerIndex) =>
    layer.map((directory) =>
      restrictImports(
        [`frontend/${directory}/**/*.{ts,tsx}`],
        LAYERS.slice(0, layerIndex + 1)
          .flat()
          .filter((other) => other !== directory),
      ),
    ),
  ),
  ...LEAF_DIRECTORIES.map((directory) =>
    restrictImports([`frontend/${directory}/**/*.ts`], LAYERS.flat()),
  ),
]

export default defineConfig(
  globalIgnores([
    "backend/",
    "**/dist/",
    "**/.expo/",
    "**/.output/",
    "**/*.generated.*",
    "frontend/{android,ios}/",
  ]),
  expoConfig,
  {
    settings: { react: { version: "19.2" } },
    // TypeScript checks these, and faster.
    rules: {
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      "@typescript-eslint/await-thenable": "error",
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          pathGroupsExcludedImportTypes: [],
          "newlines-between": "always",
          alphabetize: { order: "asc" },
        },
      ],
    },
  },
  {
    // Playwright reads a fixture's dependencies from its first parameter, even when it has none.
    files: ["e2e/**/*.ts"],
    rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] },
  },
  importDirectionConfigs,
  {
    files: ["frontend/lib/**/*.ts"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: "^@?(react|expo)", message: "lib/ holds pure rules only." }] },
      ],
    },
  },
  {
    files: ["frontend/**/*.{ts,tsx}"],
    ignores: [...TEST_FILES, "frontend/{dev,scripts,test}/**"],
    rules: {
      "no-restricted-properties": [
        "error",
        ...[
          { property: "toSorted" },
          { property: "formatToParts" },
          { object: "Object", property: "groupBy" },
          { object: "Map", property: "groupBy" },
          { object: "Iterator" },
          { object: "Intl", property: "DisplayNames" },
          { object: "Intl", property: "ListFormat" },
          { object: "Intl", property: "PluralRules" },
          { object: "Intl", property: "RelativeTimeFormat" },
          { object: "Intl", property: "Segmenter" },
        ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!='next']",
          message: "Hermes does not implement iterator helpers. Spread into an array first.",
        },
      ],
    },
  },
)
