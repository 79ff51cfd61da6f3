const { readdirSync } = require('node:fs');

const slices = readdirSync(`${__dirname}/src/features`);
const TESTS = ['test/**', '**/tests/**'];

const zone = (target, from, message, except) => ({
  target,
  from,
  message,
  ...(except && { except }),
});
const inSlice = (slice, ...folders) =>
  folders.map(folder => `src/features/${slice}/${folder}`);

const zones = [
  zone(
    ['src', 'App.tsx', 'index.js', 'phone', 'desktop'],
    ['dev', 'test'],
    'Stand-ins are handed in by the dev entry.',
  ),
  zone(
    ['src', 'App.tsx'],
    ['desktop', 'phone'],
    'Entries import the app, never the reverse.',
  ),
  zone(
    'src/shared',
    ['src/app', 'src/features'],
    'Shared code imports no slice.',
  ),
  zone('src/features', 'src/app', 'A slice does not import the shell.'),
  zone(
    'src/shared/domain',
    ['src/shared/application', 'src/shared/ui'],
    'The domain stands alone.',
  ),
  zone('src/shared/application', 'src/shared/ui', 'Use cases know no screens.'),
  zone(
    [
      'App.tsx',
      'src/app',
      'src/shared/domain',
      'src/shared/application',
      'src/shared/ui',
      ...slices.flatMap(slice =>
        inSlice(
          slice,
          'index.ts',
          'domain',
          'application',
          'hooks',
          'components',
          'screens',
        ),
      ),
    ],
    [
      'src/shared/infrastructure',
      ...slices.flatMap(slice => inSlice(slice, 'infrastructure')),
    ],
    'Only entries and tests import adapters.',
  ),
  ...slices.flatMap(slice => [
    zone(
      [
        'App.tsx',
        'src/app',
        ...slices
          .filter(other => other !== slice)
          .map(other => `src/features/${other}`),
      ],
      `src/features/${slice}`,
      'Import a slice through its barrel.',
      ['./index.ts'],
    ),
    zone(
      inSlice(slice, 'hooks'),
      inSlice(slice, 'screens'),
      'Screens use hooks, not the reverse.',
    ),
    zone(
      inSlice(slice, 'domain', 'application'),
      ['src/shared/ui', ...inSlice(slice, 'hooks', 'components', 'screens')],
      'Rules and use cases know no screens.',
    ),
    zone(
      inSlice(slice, 'domain'),
      ['src/shared/application', ...inSlice(slice, 'application')],
      'The domain stands alone.',
    ),
  ]),
];

// Node and Chromium have all of these, so no test would notice one.
const NOT_ON_HERMES = {
  globals:
    'Atomics Blob Buffer CompressionStream crypto DecompressionStream document DOMParser FinalizationRegistry indexedDB Iterator localStorage navigator ReadableStream SharedArrayBuffer structuredClone Temporal WebAssembly window Worker',
  methods:
    'difference formatRange formatToParts intersection isDisjointFrom isSubsetOf isSupersetOf isWellFormed symmetricDifference throwIfAborted toBase64 toHex toReversed toSorted toSpliced toWellFormed',
  statics:
    'AbortSignal.abort AbortSignal.any AbortSignal.timeout Array.fromAsync Intl.DisplayNames Intl.DurationFormat Intl.ListFormat Intl.Locale Intl.PluralRules Intl.RelativeTimeFormat Intl.Segmenter Intl.supportedValuesOf Promise.try Promise.withResolvers RegExp.escape Uint8Array.fromBase64 Uint8Array.fromHex',
};
const message = 'Hermes, the engine on phones, lacks this.';
const banned = (kind, entryFor) =>
  NOT_ON_HERMES[kind].split(' ').map(name => ({ ...entryFor(name), message }));

const hermesRules = {
  'no-restricted-globals': ['error', ...banned('globals', name => ({ name }))],
  'no-restricted-properties': [
    'error',
    ...banned('methods', property => ({ property })),
    ...banned('statics', name => {
      const [object, property] = name.split('.');
      return { object, property };
    }),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name!="next"]',
      message: 'Hermes has no iterator helpers. Spread into an array first.',
    },
    {
      selector:
        'NewExpression[callee.object.name="Intl"] Property[key.name=/^(notation|signDisplay|roundingMode)$/]',
      message,
    },
  ],
};

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: [
    'dist',
    'android',
    'ios',
    'test-results',
    'playwright-report',
  ],
  settings: { 'import/ignore': ['node_modules'] },
  env: { es2022: true },
  rules: {
    // Trade colours and measured sizes are known only at run time.
    'react-native/no-inline-styles': 'off',
    // The browser draws text outside a Text, and a phone refuses it.
    'react-native/no-raw-text': ['error', { skip: ['SvgText'] }],
    // Pixel work and file headers are bit arithmetic.
    'no-bitwise': 'off',
  },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    { files: TESTS, env: { jest: true, node: true } },
    {
      files: ['App.tsx', 'index.js', 'modules/**', 'phone/**', 'src/**'],
      excludedFiles: [...TESTS, '**/browser/**'],
      rules: hermesRules,
    },
    {
      files: ['*.ts', '*.tsx', 'index.js'],
      excludedFiles: TESTS,
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/ban-ts-comment': 'error',
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      },
    },
    {
      files: ['src/**/domain/**', 'src/**/application/**'],
      excludedFiles: TESTS,
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: [
                  'react',
                  '*react-native*',
                  '@react-navigation/*',
                  '@tanstack/*',
                  '@op-engineering/*',
                  'nativewind',
                ],
                message:
                  'Rules and use cases import no React and no device library.',
              },
            ],
          },
        ],
      },
    },
  ],
};
