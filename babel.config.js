module.exports = {
  // React Native's own preset cannot compile zod 4.
  presets: [['babel-preset-expo', { unstable_transformProfile: 'hermes-stable' }]],
};
