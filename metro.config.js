const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { getDefaultConfig: getExpoConfig } = require('expo/metro-config');

module.exports = mergeConfig(getExpoConfig(__dirname), {
  resolver: {
    // The React Native CLI does not read the paths of tsconfig.json.
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        context,
        name.startsWith('@/') ? path.join(__dirname, 'src', name.slice(2)) : name,
        platform,
      ),
  },
  transformer: {
    // React Native's options run a module when it is first used; Expo's run them all at launch.
    getTransformOptions: getDefaultConfig(__dirname).transformer.getTransformOptions,
  },
});
