const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TYPESCRIPT_FILES = ['**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**'];
const UI_DIRECTORIES = ['src/screens', 'src/components', 'src/layouts', 'src/navigation'];

/** The modules that reach the phone, without their extensions. Only index.tsx imports them. */
const REAL_ADAPTERS = [
  'createHealthSource',
  'healthKitSource',
  'healthConnectSource',
  'mmkvStorage',
  'expoFileAccess',
  'expoNotifications',
  'expoDevice',
  'unavailableBilling',
];
const PURE_LIBRARIES = ['date-fns', 'es-toolkit', 'simple-statistics', 'unicode-segmenter', 'zod'];

// Metro does not remove unused exports, so a root import bundles the whole package.
const ROOT_IMPORT_BANS = [
  { name: 'date-fns', message: 'Import one function, such as date-fns/format.' },
  {
    name: 'lucide-react-native',
    message: 'Import one icon, such as lucide-react-native/icons/moon.',
  },
].map((ban) => ({ ...ban, allowTypeImports: true }));

function banAdapters(moduleNames) {
  return {
    regex: `/(${moduleNames.join('|')})(\\.(ios|android))?$`,
    message: 'Only index.tsx imports a real adapter. Use the injected Adapters.',
  };
}

const ADAPTER_BAN = banAdapters([...REAL_ADAPTERS, 'systemClock']);
const LOWER_LAYER_VALUE_BAN = {
  regex: '^(@/|(\\.\\./)+)(services|lib)(/|$)',
  allowTypeImports: true,
  allowImportNamePattern: '^(get|list|find|suggest)[A-Z]',
  message: 'UI code imports only types and queries from services and lib. Write through an action.',
};
const IMPURE_LIBRARY_BAN = {
  regex: `^(?!\\.|@/|(${PURE_LIBRARIES.join('|')})(/|$))`,
  message: `The domain imports only these libraries: ${PURE_LIBRARIES.join(', ')}.`,
};

// A later config replaces a rule's options, so each use repeats the bans that apply everywhere.
function restrictImports(...patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': ['error', { paths: ROOT_IMPORT_BANS, patterns }],
  };
}

/** Lets `directory` import, of the project's files, only itself and `allowedDirectories`. */
function createLayerZone(directory, allowedDirectories) {
  return {
    target: directory,
    from: 'src',
    except: [directory, ...allowedDirectories].map((allowed) => allowed.replace('src/', './')),
    message: `${directory} may import only: ${[directory, ...allowedDirectories].join(', ')}.`,
  };
}

const LAYER_ZONES = [
  createLayerZone('src/domain', []),
  createLayerZone('src/lib', ['src/domain']),
  createLayerZone('src/services', ['src/domain', 'src/lib']),
  createLayerZone('src/stores', ['src/domain', 'src/lib', 'src/services']),
  {
    target: ['src/components', 'src/layouts'],
    from: 'src/screens',
    message: 'Shared UI may not import a screen.',
  },
  {
    target: 'src/components',
    from: ['src/layouts', 'src/navigation'],
    message: 'A component takes navigation as a callback prop.',
  },
  {
    target: ['src', 'index.tsx'],
    from: ['dev', 'tests', 'e2e'],
    message: 'Production code may not import dev tooling or test helpers.',
  },
];

const HERMES_MESSAGE = 'Hermes lacks this built-in, so a release build would crash.';
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Promise', property: 'withResolvers' },
  { object: 'Promise', property: 'try' },
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ].map((property) => ({ object: 'Intl', property })),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const BROWSER_AND_NODE_GLOBALS = [
  'window',
  'document',
  'navigator',
  'location',
  'history',
  'localStorage',
  'sessionStorage',
  'indexedDB',
  'matchMedia',
  'crypto',
  'Buffer',
].map((name) => ({ name, message: 'src/ runs on a phone, without browser or Node globals.' }));

const WEB_BRANCH_BANS = [
  "BinaryExpression:has(MemberExpression[property.name='OS']) > Literal[value='web']",
  "SwitchStatement[discriminant.property.name='OS'] > SwitchCase[test.value='web']",
  "CallExpression[callee.object.name='Platform'] > ObjectExpression > Property[key.name='web']",
].map((selector) => ({ selector, message: 'src/ has no web branch. Inject a fake from dev/.' }));

const CLOCK_BANS = [
  "MemberExpression[object.name='Date'][property.name='now']",
  "NewExpression[callee.name='Date'][arguments.length=0]",
  "CallExpression[callee.name='Date']",
].map((selector) => ({ selector, message: 'The domain takes the current time as a parameter.' }));

const FONT_SIZE_CLASS = String.raw`/(^|[\s:])text-(xs|sm|base|lg|\d?xl|\[\d)/`;
const FONT_SIZE_BANS = [
  `Literal[value=${FONT_SIZE_CLASS}]`,
  `TemplateElement[value.raw=${FONT_SIZE_CLASS}]`,
  "Property[key.name='fontSize']",
].map((selector) => ({
  selector,
  message: 'Font sizes live in AppText. Use one of its variants.',
}));

const IGNORED_ARIA_BANS = [
  {
    selector: "JSXAttribute[name.name='aria-live']",
    message: 'Text ignores aria-live, and iOS has no live regions. Call useAnnouncement.',
  },
  {
    selector:
      "JSXOpeningElement[name.name=/^(ScrollView|FlatList|ActivityIndicator|Svg)$/] > JSXAttribute[name.name='aria-hidden']",
    message: 'This component ignores aria-hidden on a phone. Put it on a View around it.',
  },
];

const RETURN_TYPE_REQUIREMENT = {
  selector: 'FunctionDeclaration:not([returnType])',
  message: 'A function declaration needs an explicit return type.',
};

function restrictSyntax(...restrictions) {
  return { 'no-restricted-syntax': ['error', RETURN_TYPE_REQUIREMENT, ...restrictions] };
}

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    'android/',
    'ios/',
    'coverage/',
    'screenshots/',
    'test-results/',
    '**/expo-env.d.ts',
    'src/uniwind-types.d.ts',
  ]),
  expoConfig,
  { settings: { 'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } } } },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly', jest: 'readonly' } },
  },
  {
    files: TYPESCRIPT_FILES,
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf)$'] }],
      ...restrictImports(),
    },
  },
  {
    files: TYPESCRIPT_FILES,
    ignores: TEST_FILES,
    rules: restrictSyntax(),
  },
  {
    files: ['dev/**/*.{ts,tsx}', 'tests/**/*.{ts,tsx}', 'e2e/**/*.ts'],
    rules: restrictImports(banAdapters(REAL_ADAPTERS)),
  },
  {
    files: ['index.tsx', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: LAYER_ZONES }],
      'no-restricted-globals': ['error', ...BROWSER_AND_NODE_GLOBALS],
      'no-restricted-properties': ['error', ...MISSING_HERMES_PROPERTIES],
      ...restrictSyntax(...WEB_BRANCH_BANS),
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/lib/health/createHealthSource.*'],
    rules: restrictImports(ADAPTER_BAN),
  },
  {
    files: UI_DIRECTORIES.map((directory) => `${directory}/**/*.{ts,tsx}`),
    ignores: TEST_FILES,
    rules: restrictImports(ADAPTER_BAN, LOWER_LAYER_VALUE_BAN),
  },
  {
    files: UI_DIRECTORIES.map((directory) => `${directory}/**/*.{ts,tsx}`),
    ignores: [...TEST_FILES, 'src/components/ui/AppText.tsx'],
    rules: restrictSyntax(...WEB_BRANCH_BANS, ...FONT_SIZE_BANS, ...IGNORED_ARIA_BANS),
  },
  {
    files: ['src/domain/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { ...restrictImports(IMPURE_LIBRARY_BAN), ...restrictSyntax(...CLOCK_BANS) },
  },
]);
