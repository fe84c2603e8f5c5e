const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const i18next = require("eslint-plugin-i18next");

const TESTS = ["**/*.{test,testing}.{ts,tsx}", "tests/**", "e2e/**"];
const APP_CODE = ["app/**/*.{ts,tsx}", "src/**/*.{ts,tsx}"];

/** The folders of src/ that each layer may import, besides its own. */
const LAYERS = {
  domain: [],
  theme: [],
  i18n: ["domain"],
  offline: ["domain"],
  platform: ["domain", "offline", "theme", "i18n"],
  data: ["domain", "offline", "platform", "i18n"],
  hooks: ["domain", "offline", "platform", "i18n", "data", "theme"],
  components: ["domain", "offline", "platform", "i18n", "data", "theme", "hooks"],
};

/** The parts of server/, lowest first. Each may import those before it. */
const SERVER_ORDER =
  `settings.ts db school.ts signing.ts identity audit http conversion workers visibility media languages
  notifications certificates catalog accounts progress administration authoring imports reports backup deletion forums
  passkeys delivery jobs workerTasks.ts app.ts openSchool.ts main.ts openApiDocument.ts serve.ts cli.ts`
    .split(/\s+/)
    .map((part) => `server/${part}`);

const DIRECTION = "Imports point one way: routes, components, hooks, data and offline, domain.";
const zones = [
  ...Object.entries(LAYERS).map(([layer, allowed]) => ({
    target: `src/${layer}`,
    from: "src",
    except: [layer, ...allowed].map((folder) => `./${folder}`),
    message: DIRECTION,
  })),
  ...SERVER_ORDER.slice(0, -1).map((target, index) => ({
    target,
    from: SERVER_ORDER.slice(index + 1),
    message: "The server's folders point one way: see SERVER_ORDER in eslint.config.cjs.",
  })),
  {
    target: "server/db/migrations/[0-9]*",
    from: ["server", "src"],
    except: ["./db/migrations"],
    message: "A migration calls no code that may change.",
  },
  { target: "src", from: "app", message: DIRECTION },
  { target: ["src", "app"], from: "server", message: "The app reaches the server over HTTP only." },
  { target: "server", from: "src", except: ["./domain"], message: "The server shares only the domain with the app." },
];

const ban = (message, ...selectors) => selectors.map((selector) => ({ selector, message }));

const FOCUSED_TESTS = ban(
  "Every test runs.",
  "MemberExpression[object.name=/^(test|it|describe)$/][property.name=/^(only|skip)$/]",
);

const NOT_IN_HERMES = ban(
  "Hermes, the phone's JavaScript engine, lacks this.",
  "MemberExpression[object.name='Intl'][property.name=/^(PluralRules|RelativeTimeFormat|ListFormat|Segmenter|DisplayNames|DurationFormat)$/]",
  "MemberExpression[object.name=/^(Object|Map)$/][property.name='groupBy']",
  "MemberExpression[object.name='globalThis'][property.name='crypto']",
  "MemberExpression[property.name=/^(toSorted|throwIfAborted)$/]",
);

const SILENT_FAILURES = ban(
  "Report it with `reportAs`.",
  "CallExpression[callee.property.name='catch'] > Identifier.arguments[name='String']",
);

const MEASURE = "Property[key.name=/^(margin|padding)|[gG]ap$|Radius$|^(fontSize|lineHeight|letterSpacing)$/]";
const LITERAL_STYLES = ban(
  "Take colours, spacing, radii and type from the theme.",
  "Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]",
  "Property[key.name=/^color$|Color$|^font(Family|Weight)$/] > Literal.value",
  "JSXAttribute[name.name=/^color$|Color$/] > Literal",
  `${MEASURE} > Literal.value[value>0]`,
  `${MEASURE} > UnaryExpression > Literal`,
);

const WORDED_PROPS =
  "(aria-label|accessibility(Label|Hint)|.*[lL]abel|title|overline|detail|message|hint|placeholder|error)";

module.exports = defineConfig([
  globalIgnores([
    "dist/",
    "build/",
    "data/",
    ".expo/",
    "src/domain/openApi.generated.d.ts",
    "test-results/",
    "playwright-report/",
    ".rnstorybook/storybook.requires.ts",
  ]),
  expo,
  {
    settings: { "import/resolver": { typescript: true } },
    rules: {
      "max-lines": ["error", 350],
      "no-restricted-syntax": ["error", ...FOCUSED_TESTS],
      // The compiler checks these, and they parse every dependency.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.{js,mjs,cjs}"], languageOptions: { globals: { __dirname: "readonly", Buffer: "readonly" } } },
  {
    files: ["**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/no-explicit-any": "error", "@typescript-eslint/ban-ts-comment": "error" },
  },
  {
    files: ["{app,src,server,scripts,bench,demo,web,plugins}/**/*.{ts,tsx}"],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: { "@typescript-eslint/no-floating-promises": "error", "@typescript-eslint/no-misused-promises": "error" },
  },
  {
    files: ["app/**", "src/components/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: "^@/hooks/api/|^@/domain/endpoints", message: "A screen calls a named hook." }] },
      ],
    },
  },
  { files: ["app/**"], rules: { "max-lines": ["error", 120] } },
  { files: [".rnstorybook/**"], rules: { "import/no-unresolved": ["error", { ignore: ["storybook.requires$"] }] } },
  // A Playwright fixture that needs no other must still destructure its first parameter.
  { files: ["e2e/**"], rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] } },
  {
    files: [...APP_CODE, "server/**/*.ts"],
    ignores: TESTS,
    rules: { "import/no-restricted-paths": ["error", { basePath: __dirname, zones }] },
  },
  {
    files: ["src/{domain,offline}/**", "server/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: "^@?(react|expo)", message: "This code also runs in Node, without React or Expo." }] },
      ],
    },
  },
  {
    files: APP_CODE,
    ignores: [...TESTS, "src/theme/**"],
    rules: { "no-restricted-syntax": ["error", ...NOT_IN_HERMES, ...LITERAL_STYLES, ...SILENT_FAILURES] },
  },
  {
    files: APP_CODE,
    ignores: [...TESTS, "**/*.web.{ts,tsx}"],
    rules: { "no-restricted-globals": ["error", { name: "crypto", message: "Hermes has no global crypto." }] },
  },
  {
    files: ["{app,src}/**/*.tsx"],
    ignores: [...TESTS, "**/*.stories.tsx"],
    plugins: { i18next },
    rules: {
      "i18next/no-literal-string": ["error", { mode: "jsx-text-only" }],
      "no-restricted-syntax": [
        "error",
        ...NOT_IN_HERMES,
        ...LITERAL_STYLES,
        ...SILENT_FAILURES,
        ...ban("Words come from i18n.", `JSXAttribute[name.name=/^${WORDED_PROPS}$/] > Literal[value=/[a-z]/i]`),
      ],
    },
  },
]);
