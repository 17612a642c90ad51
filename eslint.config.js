import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const TESTS = ['**/*.test.js', '**/*.spec.js'];

/** Imports run one way; `banned` names what the files in `files` may not reach. */
const layer = (files, banned, message) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group: banned, message }] }] },
});

/** Node and Chromium have these, so only a phone would show that Hermes does not. */
const NOT_IN_HERMES = ['toSorted', 'groupBy', 'fromAsync'].map((property) => ({
  property,
  message: 'Hermes lacks it.',
}));

const ITERATOR_HELPER = {
  selector: `MemberExpression[property.name=/^(map|filter|flatMap|find|some|every|forEach|reduce|take|drop|toArray)$/] > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!='Object']`,
  message: 'Hermes has no iterator helpers. Spread it into an array first.',
};

export default [
  { ignores: ['build/', 'data/', 'data-demo/', 'test-results/', '**/.expo/'] },
  ...expo,
  {
    rules: {
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      eqeqeq: 'error',
      'prefer-const': 'error',
      // These read each imported package and misjudge export maps; Node and Metro refuse a bad import.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: [
      'backend/**',
      'bench/**',
      'bin/**',
      'e2e/**',
      'scripts/**',
      'simulation/**',
      '**/*.config.js',
      ...TESTS,
    ],
    languageOptions: { globals: globals.node },
  },
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  { files: ['mobile/**/*.test.js', 'mobile/testing/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['domain/**', 'mobile/src/**'],
    ignores: [...TESTS, '**/*.web.js'],
    rules: {
      'no-restricted-properties': ['error', ...NOT_IN_HERMES],
      'no-restricted-syntax': ['error', ITERATOR_HELPER],
    },
  },
  layer(['domain/**'], ['node:*', 'react*', 'expo*', '**/backend/**', '**/mobile/**'], 'Rules are pure.'),
  layer(['backend/core/**'], ['**/api/**', '**/services/**', '**/reports/**'], 'core/ imports only domain/.'),
  layer(
    ['backend/services/**', 'backend/reports/**'],
    ['**/api/**', 'fastify'],
    'Use cases know nothing of HTTP.',
  ),
  layer(['backend/api/**'], ['kysely'], 'SQL belongs in services/ or reports/.'),
  layer(
    ['mobile/src/screens/**'],
    ['axios', '@react-native-async-storage/*'],
    'Screens go through services/.',
  ),
  layer(
    ['mobile/src/{components,context,documents}/**'],
    ['axios', '**/screens/**'],
    'Only screens import screens.',
  ),
  layer(['mobile/src/{services,device}/**'], ['**/screens/**', '**/context/**'], 'Services know no screen.'),
];
