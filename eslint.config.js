import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const FOLDERS = ['core', 'city', 'sim', 'server', 'cli', 'mobile', 'bench', 'e2e'];
const PLATFORM = ['node:*', 'react', 'react-native*', 'expo*'];

/** Keeps a folder's source to the folders it may import. */
function mayImport(folder, allowed, alsoBanned = []) {
  const banned = FOLDERS.filter((other) => other !== folder && !allowed.includes(other));
  const patterns = [
    {
      regex: `^(@tla/|(\\.\\./)+)(${banned.join('|')})(/|$)`,
      message: `${folder} may import: ${allowed.join(', ') || 'nothing of ours'}.`,
    },
  ];
  if (alsoBanned.length > 0) patterns.push({ group: alsoBanned, message: `${folder} is pure.` });
  return {
    files: [`${folder}/**`],
    ignores: [`${folder}/test/**`],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'mobile/{ios,android,public}', '**/test-results']),
  { files: ['mobile/**'], extends: [expo] },
  {
    files: ['mobile/**'],
    settings: { 'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } } },
  },
  tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/test/**', 'e2e/**', 'mobile/**/*.js'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-require-imports': 'off',
      'no-undef': 'off',
    },
  },
  mayImport('core', [], PLATFORM),
  mayImport('city', ['core'], PLATFORM),
  mayImport('sim', ['core', 'city'], PLATFORM),
  mayImport('server', ['core', 'city']),
  { ...mayImport('server', ['core', 'city', 'sim']), files: ['server/src/demo/**'] },
  mayImport('mobile', ['core', 'city']),
  { ...mayImport('mobile', ['core', 'city', 'sim']), files: ['mobile/lib/demo/**'] },
  mayImport('cli', ['core', 'city', 'sim', 'server']),
  {
    files: ['{core,city,sim}/src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the clock as an argument.' },
        { object: 'Math', property: 'random', message: 'Take a seed as an argument.' },
      ],
    },
  },
);
