import { readdirSync } from 'node:fs';

import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';

const APP = 'apps/mobile';

const noServer = {
  regex: '^@sprout/server|(^|/)server/(src|tests)(/|$)',
  message: 'Only tests may import the server.',
};
const noApp = {
  regex: '^@sprout/mobile|(^|/)mobile/src(/|$)|^(react|expo)($|[-/])',
  message: 'Nothing outside the app imports the app or its frameworks.',
};
const noNode = { regex: '^node:', message: 'This code also runs on phones, without Node.' };
const noTestCode = { regex: '(^|/)tests/', message: 'Shipped code never imports test code.' };
const noDirectData = {
  regex: '^axios$|(^|/)services/api(/|$)',
  allowTypeImports: true,
  message: 'Screens and components reach data through hooks.',
};

const GROUND = ['access', 'db', 'files', 'kernel'];
const ENTRANCES = ['backup', 'cli', 'demo', 'http', 'wiring'];
const FEATURES = readdirSync(new URL('apps/server/src', import.meta.url)).filter(
  name => !GROUND.includes(name) && !ENTRANCES.includes(name)
);
const anyOf = folders => `^(\\.\\./)+(${folders.join('|')})(/|$)`;
const noFeature = {
  regex: anyOf(FEATURES),
  message: 'The ground that features stand on imports none of them.',
};
const noWiring = {
  regex: anyOf(ENTRANCES),
  message: 'The wiring imports the features, never the other way.',
};
const noScreens = {
  regex: '^@/screens/(?![\\w-]+/routes$)',
  message: 'What two features share belongs in components, hooks or utils.',
};

// Node has some of these, so no test would notice.
const message = 'Hermes, which runs this code on phones, lacks it.';
const NOT_IN_HERMES = [
  { property: 'toSorted', message },
  ...['Object', 'Map'].map(object => ({ object, property: 'groupBy', message })),
  { object: 'Array', property: 'fromAsync', message },
  { object: 'Iterator', message },
  ...['Segmenter', 'ListFormat', 'PluralRules', 'RelativeTimeFormat'].map(property => ({
    object: 'Intl',
    property,
    message,
  })),
];
const ITERATOR_HELPER = {
  selector:
    'MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]' +
    ' > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!="Object"]',
  message,
};

/** These are slow, and only the app has components. */
const REACT_RULES = expoConfig
  .flatMap(block => Object.keys(block.rules ?? {}))
  .filter(rule => rule.startsWith('react'));

const COLOUR = '/(^|[^\\w&])#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})\\b|\\b(rgb|hsl)a?\\(/i';

/** A later block replaces an earlier block's list, so each one names all that it forbids. */
const forbidImports = (files, patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [noTestCode, ...patterns] }] },
});

export default defineConfig([
  globalIgnores(['**/dist/', '**/coverage/', '**/.expo/', 'data/', `${APP}/{android,ios}/`]),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@/**,@sprout/**}', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // The compiler checks these, and without parsing every dependency a second time.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    ignores: [`${APP}/**`],
    rules: Object.fromEntries(REACT_RULES.map(rule => [rule, 'off'])),
  },
  {
    files: [`${APP}/**`],
    rules: {
      'react/function-component-definition': [
        'error',
        { namedComponents: 'arrow-function', unnamedComponents: 'arrow-function' },
      ],
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: [`${APP}/*.js`],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['{apps,packages}/*/src/**'],
    rules: { 'no-console': ['error', { allow: ['warn', 'error'] }] },
  },

  forbidImports(['packages/core/src/**'], [noServer, noApp, noNode]),
  forbidImports(['apps/server/src/**'], [noApp]),
  forbidImports([`apps/server/src/{${FEATURES}}/**`], [noApp, noWiring]),
  forbidImports([`apps/server/src/{${GROUND}}/**`], [noApp, noWiring, noFeature]),
  forbidImports([`${APP}/src/**`, `${APP}/{App.tsx,index.ts}`], [noServer, noNode, noScreens]),
  forbidImports(
    [`${APP}/src/{screens,components}/**/*.tsx`],
    [noServer, noNode, noScreens, noDirectData]
  ),

  {
    files: ['packages/core/src/**', `${APP}/src/**`],
    rules: {
      'no-restricted-properties': ['error', ...NOT_IN_HERMES],
      'no-restricted-syntax': ['error', ITERATOR_HELPER],
    },
  },
  {
    files: [`${APP}/src/**`, `${APP}/App.tsx`],
    ignores: [`${APP}/src/**/theme/**`, `${APP}/src/**/theme.*`],
    rules: {
      'no-restricted-syntax': [
        'error',
        ITERATOR_HELPER,
        {
          selector: `Literal[value=${COLOUR}], TemplateElement[value.raw=${COLOUR}]`,
          message: 'Take colours from the theme.',
        },
      ],
    },
  },
]);
