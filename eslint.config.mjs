import js from '@eslint/js';
import prettier from 'eslint-config-prettier';
import react from 'eslint-plugin-react';
import hooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.{spec,test,e2e-spec}.{ts,tsx}', '**/test/**', 'e2e/**'];

const NOT_TEXT =
  ':matches(JSXFragment, JSXElement:not([openingElement.name.name=/(Text|Heading)$/]))';
const WORDS =
  ':matches(JSXText[value=/\\S|^ +$/], [expression.type=/Literal$/], [expression.callee.name=/^(t$|format)/])';

export default typescript.config(
  { ignores: ['**/{dist,generated,test-results,.wireit,.expo,.data,.cache}/**'] },
  js.configs.recommended,
  typescript.configs.recommended,
  { languageOptions: { globals: globals.node }, rules: { eqeqeq: 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['**/*.{js,cjs}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['backend/test/simulation/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['@intercity/*', '**/src/**'], message: 'The model does its own arithmetic.' },
          ],
        },
      ],
    },
  },
  {
    files: ['{mobile,admin}/**/*.{ts,tsx}'],
    extends: [react.configs.flat.recommended, react.configs.flat['jsx-runtime']],
    plugins: { 'react-hooks': hooks },
    settings: { react: { version: '19.2' } },
    rules: {
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['mobile/src/**/*.{ts,tsx}'],
    ignores: ['mobile/src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Take colours from the theme.',
        },
        {
          selector: `${NOT_TEXT} > ${WORDS}`,
          message: 'A browser draws text outside <Text>, but a phone cannot.',
        },
      ],
    },
  },
  {
    files: ['backend/src/**/*.controller.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: '@nestjs/common',
          importNames: ['Post'],
          message: 'Use Command, from idempotency/command.',
        },
      ],
    },
  },
  prettier,
);
