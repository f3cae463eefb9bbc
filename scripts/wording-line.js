// The app's wording lives in its words.ts files, as ESLint configuration.
const HANGUL = '/[가-힣]/';
const SHOWN_PROPS = '/^(label|title|subtitle|message|hint|placeholder|aria-label)$/';

export const wordingLine = {
  files: ['mobile/**/*.{ts,tsx}'],
  ignores: ['**/{,*-}words.ts', '**/*.test.{ts,tsx}', '**/testing/**', 'mobile/utils/dates.ts'],
  rules: {
    'no-restricted-syntax': [
      'error',
      ...[
        "CallExpression[callee.name='defineText']",
        `Literal[value=${HANGUL}]`,
        `TemplateElement[value.raw=${HANGUL}]`,
        'JSXText[value=/[가-힣A-Za-z]/]',
        `JSXAttribute[name.name=${SHOWN_PROPS}] > Literal[value=/[A-Za-z]/]`,
      ].map((selector) => ({ selector, message: "Put wording in the feature's words.ts." })),
    ],
  },
};
