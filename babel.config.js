module.exports = {
  // React Native's own preset cannot compile zod 4.
  presets: [['babel-preset-expo', { unstable_transformProfile: 'hermes-stable' }]],
  // The preset turns the React Compiler on only for the Expo CLI.
  overrides: [{ include: './src', plugins: ['react-compiler'] }],
};
