import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const APP_SOURCE = 'apps/mobile/src';
const SOURCE_FILES = [`${APP_SOURCE}/**/*.{ts,tsx}`, 'apps/mobile/index.ts', 'packages/domain/src/**/*.ts'];

// Imports point one way: screens → components → hooks → sync, store → database, api → domain.
const FORBIDDEN_IMPORTS_BY_DIRECTORY = {
  screens: ['sync', 'store', 'database', 'api'],
  components: ['screens', 'sync', 'store', 'database', 'api'],
  hooks: ['screens'],
  sync: ['screens', 'components', 'hooks'],
  store: ['screens', 'components', 'hooks'],
  database: ['screens', 'components', 'hooks', 'sync', 'store'],
  api: ['screens', 'components', 'hooks', 'sync', 'store', 'database'],
};

function restrictImports(...patterns) {
  const standInPattern = {
    regex: '(^\\..*|@toshdaftar/domain)/(dev|test)/',
    message: 'Source must not import dev/ or test/.',
  };
  return {
    '@typescript-eslint/no-restricted-imports': ['error', { patterns: [standInPattern, ...patterns] }],
  };
}

const layerConfigs = Object.entries(FORBIDDEN_IMPORTS_BY_DIRECTORY).map(
  ([directory, forbiddenDirectories]) => ({
    files: [`${APP_SOURCE}/${directory}/**/*.{ts,tsx}`],
    rules: restrictImports({
      regex: `^(\\.\\./)+(${forbiddenDirectories.join('|')})(/|$)`,
      allowTypeImports: true,
      message: `${directory}/ may import only types from this layer.`,
    }),
  }),
);

// Node and Chromium have these, so no test would notice a use.
const MISSING_PHONE_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { property: 'isSubsetOf' },
  { property: 'isSupersetOf' },
  { property: 'isDisjointFrom' },
  { property: 'union' },
  { property: 'intersection' },
  { property: 'symmetricDifference' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Promise', property: 'try' },
  { object: 'RegExp', property: 'escape' },
  { object: 'crypto', allowProperties: ['getRandomValues'] },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'PluralRules'] },
];
const HERMES_MESSAGE = 'Do not rely on this in Hermes.';

export default defineConfig(
  globalIgnores(['backend/', '**/dist/', '**/.expo/', '**/test-results/', `${APP_SOURCE}/api/schema.d.ts`]),
  expoConfig,
  typescriptEslint.configs.recommended,
  {
    settings: { react: { version: '19.2' } },
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // TypeScript checks these, and they are the slowest rules.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: SOURCE_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      ...restrictImports(),
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
      'no-restricted-properties': [
        'error',
        ...MISSING_PHONE_PROPERTIES.map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
        { selector: 'Property[key.name=/^(date|time)Style$/]', message: HERMES_MESSAGE },
        {
          // An iterator helper, such as `map.values().filter(…)`.
          selector:
            'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
          message: HERMES_MESSAGE,
        },
      ],
    },
  },
  layerConfigs,
  {
    files: ['packages/domain/src/**/*.ts'],
    rules: restrictImports({
      regex: '^(?!\\.|big\\.js$|dayjs|yup$)',
      message: 'The domain package depends only on big.js, dayjs and yup.',
    }),
  },
);
