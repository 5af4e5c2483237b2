import js from '@eslint/js';
import prettier from 'eslint-config-prettier';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const testFiles = ['**/*.test.{ts,tsx}'];

const developmentCode = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Release code must not import development or test code.',
};
const deviceAdapters = {
  group: ['**/services/device/**'],
  message: 'Only an entry point imports device adapters. Use AppServices.',
};
const userInterface = {
  group: [
    'react',
    'react-native',
    '**/components/**',
    '**/hooks/**',
    '**/navigation/**',
    '**/screens/**',
  ],
  message: 'Imports point from screens to the store to the domain.',
};
const stateAndServices = {
  group: ['@reduxjs/*', '**/services/**', '**/store/**'],
  message: 'Domain modules are pure: no Redux and no I/O.',
};

const hiddenPlace = {
  group: ['**/store/draw/drawSelectors'],
  importNames: ['selectActiveDraw'],
  message:
    'It holds the hidden place, so only the store may use it. Use selectWalk.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: testFiles,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  {
    ignores: [
      'android',
      'ios',
      'server',
      'src/generated',
      '**/build',
      '**/dist',
    ],
  },
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {
      globals: globals.node,
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [
      tseslint.configs.recommendedTypeChecked,
      reactHooks.configs.flat.recommended,
    ],
    languageOptions: {
      parserOptions: {
        project: 'tsconfig.tools.json',
        tsconfigRootDir: import.meta.dirname,
      },
    },
  },
  { files: testFiles, extends: [tseslint.configs.disableTypeChecked] },
  restrictImports(['src/**'], [developmentCode, deviceAdapters, hiddenPlace]),
  restrictImports(['index.js', 'src/services/device/**'], [developmentCode]),
  restrictImports(
    ['src/store/**'],
    [developmentCode, deviceAdapters, userInterface],
  ),
  restrictImports(
    ['src/domain/**'],
    [developmentCode, userInterface, stateAndServices],
  ),
  prettier,
);
