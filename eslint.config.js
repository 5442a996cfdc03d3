import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

// A layer may import from its own row and from the rows below it.
const LAYERS = [
  ["dev", "test"],
  ["index.js", "index.web.js", "scripts"],
  ["src/App.js", "src/platform"],
  ["src/navigation"],
  ["src/features"],
  ["src/redux", "src/services", "src/hooks", "components"],
  ["src/firebase", "src/storage", "src/theme", "src/i18n"],
  ["domain"],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

// Each of these libraries has one owner; other files import the owner.
const LIBRARY_OWNERS = [
  { regex: "^@?firebase/", owner: "src/firebase/**" },
  { regex: "^react-native-mmkv$", owner: "src/storage/**" },
  { regex: "^@?date-fns", owner: "domain/timeFormat.js" },
  {
    regex: "^@react-native-community/netinfo$",
    owner: "src/services/connectivity.js",
  },
];

function restrictLibraries(libraries) {
  const patterns = libraries.map(({ regex, owner }) => ({
    regex,
    message: `Only ${owner} imports this library.`,
  }));
  return { "no-restricted-imports": ["error", { patterns }] };
}

export default defineConfig([
  globalIgnores([
    "**/dist",
    "**/.cache",
    "**/.expo",
    "functions/lib",
    "android",
    "ios",
  ]),
  expoConfig,
  {
    languageOptions: {
      ecmaVersion: "latest",
      parserOptions: { ecmaVersion: "latest" },
    },
    rules: {
      "no-unused-vars": [
        "error",
        { ignoreRestSiblings: true, argsIgnorePattern: "^_" },
      ],
      "prefer-const": "error",
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...layerZones,
            {
              target: "functions",
              from: ["dev", "test", "scripts", "src", "components"],
            },
            { target: ["src", "components", "domain"], from: "functions" },
          ],
        },
      ],
    },
  },
  {
    files: ["{src,components,domain}/**/*.js"],
    rules: restrictLibraries(LIBRARY_OWNERS),
  },
  ...LIBRARY_OWNERS.map((library) => ({
    files: [library.owner],
    rules: restrictLibraries(
      LIBRARY_OWNERS.filter((other) => other !== library),
    ),
  })),
  {
    files: ["{src,components}/**"],
    ignores: ["src/theme/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]",
          message: "Colours are defined in src/theme/.",
        },
      ],
    },
  },
  {
    files: ["{dev,functions,scripts,test}/**", "*.config.*"],
    languageOptions: { globals: globals.node },
  },
  { files: ["test/phone/**"], languageOptions: { globals: globals.jest } },
]);
