import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** Each layer may import only from the layers after it, and not from its peers. */
function oneWay(root, layers) {
  return layers.flatMap((layer, depth) =>
    layer.flatMap(name => {
      const barred = layers
        .slice(0, depth + 1)
        .flat()
        .filter(other => other !== name);
      return barred.map(other => ({
        target: `${root}/${name}`,
        from: `${root}/${other}`,
      }));
    }),
  );
}

const importDirection = [
  ...oneWay('.', [
    ['bench'],
    ['test'],
    ['dev'],
    ['app', 'server'],
    ['contract'],
  ]),
  ...oneWay('app/src', [
    ['device'],
    ['navigation'],
    ['runtime.ts'],
    ['store'],
    ['modules'],
    ['shared'],
    ['core'],
  ]),
  ...oneWay('app/src/modules', [
    ['workday'],
    ['tracking', 'messages', 'charges', 'greet-sign', 'profile'],
    ['trip-log', 'flights', 'directions', 'alerts'],
    ['trips'],
    ['account'],
  ]),
  { target: 'app/App.tsx', from: 'app/src/device' },
  { target: 'app/src/device', from: 'app/src/modules' },
  ...oneWay('server/src', [['modules'], ['core']]),
  ...oneWay('server/src/modules', [
    ['sync', 'platform'],
    ['trip-log', 'positions', 'flights', 'directions', 'messages', 'charges'],
    ['trips'],
    ['alerts'],
    ['events'],
    ['accounts'],
  ]),
];

const TESTS = ['**/*.test.{ts,tsx,js}', 'test/**'];

export default defineConfig(
  { ignores: ['**/dist/', '**/test-results/', 'app/android/', 'app/ios/'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    files: ['{app,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    ignores: TESTS,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.ts', '.tsx', '.js', '.json'] }),
      ],
    },
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importDirection },
      ],
    },
  },
  {
    files: ['{app,server,contract}/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: {
      parserOptions: {
        project: ['server/tsconfig.json', 'app/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      'no-console': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
    },
  },
  {
    files: ['app/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXElement[openingElement.name.name!=/^(Text|SectionLabel)$/] > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type="Literal"])',
          message:
            'React Native rejects a string outside <Text>, which the web build accepts.',
        },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: TESTS,
    languageOptions: { globals: globals.jest },
    rules: {
      // Playwright reads a fixture's needs from this pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
