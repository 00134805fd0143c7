const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const { boundaries, writesBan } = require('./dev/lint/boundaries');
const phone = require('./dev/lint/phone');

const shipped = ['index.ts', 'App.tsx', '{src,modules}/**/*.{ts,tsx}'];
const onPhone = [...shipped, 'dev/app/**/*.{ts,tsx}'];
const tests = ['**/*.test.{ts,tsx}', 'test/**'];

const colour = '/^#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|^(rgb|hsl)a?\\(/i';
const colourBan = {
  selector: `Literal[value=${colour}], TemplateElement[value.raw=${colour}]`,
  message: 'Colours live in src/theme.',
};

/** Rules for these files, and not for the tests beside them. */
const forSource = (files, rules) => ({ files, ignores: tests, rules });

module.exports = defineConfig([
  globalIgnores(['.build', '.expo', 'android', 'ios']),
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } },
      // TypeScript checks what packages export. Parsing them again here is most of a slow run.
      'import/ignore': ['node_modules'],
      'import/internal-regex': '^@/',
    },
    rules: {
      'import/namespace': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-empty': 'error',
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Jest's module factories and resets need require.
  { files: tests, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  // Playwright reads what a fixture needs from its pattern, even when that is nothing.
  { files: tests, rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },

  forSource(onPhone, {
    'no-console': 'error',
    'no-restricted-globals': ['error', ...phone.globals, phone.intlGlobal],
    'no-restricted-properties': ['error', ...phone.properties, writesBan],
    'no-restricted-syntax': ['error', ...phone.syntax, colourBan],
    'no-restricted-imports': ['error', phone.imports],
  }),
  forSource(['src/core/format/**'], { 'no-restricted-globals': ['error', ...phone.globals] }),
  forSource(['src/theme/**'], { 'no-restricted-syntax': ['error', ...phone.syntax] }),
  forSource(['src/features/changes/**', 'src/features/ads/infrastructure/**'], {
    'no-restricted-properties': ['error', ...phone.properties],
  }),

  forSource(shipped, {
    'import/no-restricted-paths': ['error', { basePath: __dirname, zones: boundaries.zones }],
  }),
  boundaries.packages.map(({ files, ...ban }) =>
    forSource(files, {
      'no-restricted-imports': ['error', { ...phone.imports, patterns: [...phone.imports.patterns, ban] }],
    }),
  ),
]);
