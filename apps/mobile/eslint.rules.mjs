import hooks from 'eslint-plugin-react-hooks';

const SPACING = '/^(margin|padding|gap$|rowGap|columnGap)/';
const SPOKEN = '/^(label|title|message|detail|hint|placeholder|text|invalid|aria-label|accessibilityLabel)$/';
const WORD = '/[A-Za-z\\u00c0-\\u024f\\u0400-\\u04ff]{2}/';

export default [
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': hooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['apps/mobile/src/features/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'react-native',
              importNames: ['Text', 'Button', 'Switch', 'Alert'],
              message: 'Use the kit in @/ui, or @/platform/confirm.',
            },
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'The index adds every icon to the bundle. Import lucide-react-native/icons/NAME.',
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
          message: 'Take colours from the theme.',
        },
        {
          selector: `Property[key.name=${SPACING}] > Literal[value>0]`,
          message: 'Take spacing from the `space` tokens.',
        },
        {
          selector: `JSXText[value=${WORD}], JSXAttribute[name.name=${SPOKEN}] > Literal[value=${WORD}]`,
          message: 'Put words in the feature’s strings file.',
        },
      ],
    },
  },
];
