const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const APP_FILES = ['index.ts', 'app/**', 'src/**'];

/** Import specifiers that reach a top-level part of the repository from outside it. */
const PART_PATTERNS = {
  app: '^@/|^(react|react-native|expo)($|[-/])',
  server: '^@watthall/server',
  controller: '^@watthall/controller',
  dev: '^@watthall/dev',
};

function forbidImports(files, parts, extraPatterns = []) {
  const patterns = parts.map((part) => ({
    regex: PART_PATTERNS[part],
    message: `Code in ${files.join(', ')} must not import the ${part}.`,
  }));
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [...patterns, ...extraPatterns] }] },
  };
}

const APP_DIRECTORIES = ['index.ts', 'app', 'src'];
const TOOLING_DIRECTORIES = ['dev', 'test', 'e2e', 'bench', 'scripts'];

module.exports = defineConfig([
  globalIgnores(['dist', '**/.expo', '**/expo-env.d.ts', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      // tsc checks these, and the import plugin would parse every dependency again for them.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: APP_DIRECTORIES, from: ['server', 'controller', ...TOOLING_DIRECTORIES] },
            { target: 'server', from: [...APP_DIRECTORIES, 'controller', ...TOOLING_DIRECTORIES] },
            { target: 'controller', from: [...APP_DIRECTORIES, 'server', ...TOOLING_DIRECTORIES] },
            {
              target: 'core',
              from: [...APP_DIRECTORIES, 'server', 'controller', ...TOOLING_DIRECTORIES],
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'e2e/**', 'bench/**'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  forbidImports(
    APP_FILES,
    ['server', 'controller', 'dev'],
    [
      {
        regex: '^@date-fns/tz|^@watthall/core/(time/zone|locations/openHours|engine/)',
        message: 'Hermes lacks the Intl features for time zone arithmetic; do it on the server.',
      },
    ],
  ),
  forbidImports(['server/**'], ['app', 'controller', 'dev']),
  forbidImports(['controller/**'], ['app', 'server', 'dev']),
  forbidImports(
    ['core/**'],
    ['app', 'server', 'controller', 'dev'],
    [{ regex: '^node:', message: 'core/ performs no I/O.' }],
  ),
  {
    // Playwright fixtures call a parameter named `use`, which is not React's hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
]);
