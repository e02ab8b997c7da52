const restrict = (message, selectors) => selectors.map((selector) => ({ selector, message }));

// Neither Jest nor a production web build objects to these.
const bareText = restrict(
  'React Native draws text only inside <Text>.',
  ['JSXText[value=/\\S/]', 'JSXExpressionContainer > :matches(Literal, TemplateLiteral)'].map(
    (text) => `:matches(JSXFragment, JSXElement[openingElement.name.name!='Text']) > ${text}`,
  ),
);

const stateAt = (path) =>
  `:matches([${path}.name='state'], [${path}.property.name='state'], [${path}.expression.property.name='state'])`;
const STORED = 'Literal[value=/^(pre_checklist|open|closed)$/]';

const storedState = restrict('A day’s stored state hides pauses and days off. Read its access.', [
  `BinaryExpression:matches(${stateAt('left')}, ${stateAt('right')}) > ${STORED}`,
  `BinaryExpression${stateAt('left')}${stateAt('right')}`,
  `SwitchStatement${stateAt('discriminant')} > SwitchCase > ${STORED}`,
  `CallExpression[callee.property.name=/^(includes|has)$/]${stateAt('arguments.0')}`,
  `MemberExpression[computed=true]${stateAt('property')}`,
]);

module.exports = {
  root: true,
  env: { es2022: true, node: true },
  parser: '@typescript-eslint/parser',
  extends: [
    'eslint:recommended',
    'plugin:@typescript-eslint/strict',
    'plugin:react-hooks/recommended-latest',
    'plugin:react-native-a11y/android',
  ],
  ignorePatterns: ['!.*.js', '.cache/', '/android/'],
  rules: {
    eqeqeq: 'error',
    '@typescript-eslint/consistent-type-imports': 'error',
    '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    'react-hooks/exhaustive-deps': 'error',
    // A hint is for a control whose name does not say what it does, not for every control.
    'react-native-a11y/has-accessibility-hint': 'off',
  },
  overrides: [
    {
      files: ['src/**'],
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname },
      rules: {
        // The Compiler silently skips a component with syntax that it cannot compile.
        'react-hooks/todo': 'error',
        '@typescript-eslint/no-floating-promises': 'error',
        '@typescript-eslint/no-unsafe-argument': 'error',
        '@typescript-eslint/no-unsafe-assignment': 'error',
        '@typescript-eslint/no-unsafe-member-access': 'error',
        '@typescript-eslint/no-unsafe-return': 'error',
        'no-restricted-syntax': ['error', ...bareText, ...storedState],
      },
    },
    {
      files: ['src/domain/lock/**', 'src/domain/backup/records.ts'],
      rules: { 'no-restricted-syntax': ['error', ...bareText] },
    },
    {
      files: ['*.js', 'test/**'],
      env: { jest: true },
      rules: { '@typescript-eslint/no-require-imports': 'off' },
    },
  ],
};
