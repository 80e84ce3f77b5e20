import eslint from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

// Imports point one way: routes → services → repositories → domain.
const FORBIDDEN_IMPORTS_BY_DIRECTORY = {
  routes: '^(kysely|pg)$|/repositories/',
  services: '^(kysely|pg|express)$|/(routes|middleware)/',
  repositories: '^express$|/(routes|middleware|services)/',
};

function restrictImports(...patterns) {
  const standInPattern = { regex: '/(dev|test)/', message: 'Source must not import dev/ or test/.' };
  return { 'no-restricted-imports': ['error', { patterns: [standInPattern, ...patterns] }] };
}

export default defineConfig(
  globalIgnores(['dist/']),
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  {
    files: ['src/**/*.ts', 'dev/**/*.ts'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] } },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { console: 'readonly', process: 'readonly', URL: 'readonly' } },
  },
  { files: ['src/**/*.ts'], rules: restrictImports() },
  Object.entries(FORBIDDEN_IMPORTS_BY_DIRECTORY).map(([directory, regex]) => ({
    files: [`src/${directory}/**/*.ts`],
    rules: restrictImports({ regex, message: `${directory}/ must not depend on this layer.` }),
  })),
);
