const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { getDefaultConfig: getExpoConfig } = require('expo/metro-config');

const ICONS = '@react-native-vector-icons/material-design-icons';

function alias(name) {
  // The React Native CLI does not read the paths of tsconfig.json.
  if (name.startsWith('@/')) return path.join(__dirname, 'src', name.slice(2));
  // Gradle packs the icon font. The main entry, which Paper imports, would pack a second copy.
  return name === ICONS ? `${ICONS}/static` : name;
}

module.exports = mergeConfig(getExpoConfig(__dirname), {
  resolver: {
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(context, alias(name), platform),
  },
  transformer: {
    // React Native's options run a module when it is first used; Expo's run them all at launch.
    getTransformOptions: getDefaultConfig(__dirname).transformer.getTransformOptions,
  },
});
