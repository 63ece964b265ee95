import { readdirSync } from "node:fs";
import js from "@eslint/js";
import reactNative from "@react-native/eslint-config/flat";
import imports, { createNodeResolver } from "eslint-plugin-import-x";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const APP_FILES = [
  "index.js",
  "src/**/*.js",
  "__tests__/**/*.js",
  "dev/app/**/*.js",
  "console/src/**/*.js",
];

// We have no Flow types, and that part would parse with Babel, which is slower than ESLint's own parser.
const REACT_NATIVE_WITHOUT_FLOW = reactNative.filter(
  ({ plugins }) => !plugins?.["ft-flow"],
);

const forbidImports = (files, ...patterns) => ({
  files,
  ignores: ["**/test/**"],
  rules: { "no-restricted-imports": ["error", { patterns }] },
});

const NO_DEV = { regex: "/dev/", message: "The product never imports dev/." };
const NO_APP = { regex: "\\.\\./src/", message: "Only the app imports src/." };
const NO_SERVER = {
  regex: "@tare/server|\\.\\./server/",
  message: "Share code with the server through @tare/rules.",
};
const ENGINE_ALONE = "The engine imports only @tare/rules.";
const NO_PACKAGES = { regex: "^(?!@tare/rules$|\\.)", message: ENGINE_ALONE };

const ENGINE_ZONE = {
  target: "server/engine",
  from: "server",
  except: ["./engine"],
  message: ENGINE_ALONE,
};

const CCXT_ALONE = "@tare/ccxt installs by itself, and imports only ccxt.";
const ONLY_CCXT = {
  regex: "^(?!(@tare/)?ccxt$|node:|\\.)",
  message: CCXT_ALONE,
};

const CCXT_ZONE = {
  target: ["ccxt/*.js", "ccxt/!(test)/**"],
  from: ".",
  except: ["./ccxt", "./node_modules"],
  message: CCXT_ALONE,
};

const areasOf = (root) => readdirSync(new URL(root, import.meta.url));

/** The app's folders, lowest first. Each may import only those before it. */
const APP_LAYERS = {
  src: "theme helpers locales routes store services hooks shared features navigation",
  "src/services": "crashReports device api query session writes socket notices",
  "src/shared": "components status subaccounts",
  "src/shared/components":
    "basics drawings controls layout display fields states overlays choosers",
  ...Object.fromEntries(
    areasOf("src/features").map((area) => [
      `src/features/${area}`,
      "helpers hooks components sheets screens",
    ]),
  ),
};

const LAYER_ZONES = Object.entries(APP_LAYERS).flatMap(([root, names]) => {
  const layers = names.split(" ").map((name) => `${root}/${name}`);

  return layers.slice(0, -1).map((target, index) => ({
    target,
    from: layers.slice(index + 1),
    message: `Imports in ${root}/ run one way: ${names}, lowest first.`,
  }));
});

/** `doors` are the files of a feature that the others may import. */
function featureZones(root, doors, message) {
  const areas = areasOf(root);
  const open = areas.flatMap((area) =>
    doors.map((door) => `./${area}/${door}`),
  );

  return areas.map((area) => ({
    target: `${root}/${area}`,
    from: root,
    except: [`./${area}`, ...open],
    message,
  }));
}

export default defineConfig([
  globalIgnores([
    "android",
    "ios",
    ".cache",
    ".sandbox",
    "screenshots",
    "server/console-dist",
  ]),
  js.configs.recommended,
  { files: APP_FILES, extends: [REACT_NATIVE_WITHOUT_FLOW] },
  { ignores: APP_FILES, languageOptions: { globals: globals.node } },
  {
    files: ["console/src/**", "dev/**", "e2e/**", "bench/app/**"],
    languageOptions: { globals: globals.browser },
  },
  {
    plugins: { "import-x": imports },
    settings: { "import-x/resolver-next": [createNodeResolver()] },
    rules: {
      eqeqeq: "error",
      "no-nested-ternary": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
      "import-x/no-cycle": ["error", { ignoreExternal: true }],
      "import-x/no-restricted-paths": [
        "error",
        {
          zones: [
            ENGINE_ZONE,
            CCXT_ZONE,
            ...LAYER_ZONES,
            ...featureZones(
              "src/features",
              ["index.js"],
              "A feature reaches another only through its index file.",
            ),
            ...featureZones(
              "server/features",
              [],
              "What two features need goes in a folder beside features/.",
            ),
          ],
        },
      ],
    },
  },
  {
    files: ["src/**", "__tests__/**"],
    rules: {
      "import-x/order": [
        "error",
        {
          groups: [
            ["builtin", "external", "internal"],
            ["parent", "sibling", "index"],
          ],
          "newlines-between": "always",
        },
      ],
    },
  },
  {
    files: ["src/**", "console/src/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "JSXText[value=/[a-z%$]/i], JSXAttribute[name.name=/^(title|hint|message|placeholder)$|label$/i] > Literal[value=/[a-z]/i]",
          message: "Words come from src/locales.",
        },
      ],
    },
  },
  forbidImports(["src/**", "console/**"], NO_DEV, NO_SERVER),
  forbidImports(
    ["{evm-bridge,provider,rules,settings}/**"],
    NO_DEV,
    NO_SERVER,
    NO_APP,
  ),
  forbidImports(["ccxt/**"], ONLY_CCXT),
  forbidImports(["server/**"], NO_DEV, NO_APP),
  forbidImports(["server/engine/**"], NO_DEV, NO_APP, NO_PACKAGES),
]);
