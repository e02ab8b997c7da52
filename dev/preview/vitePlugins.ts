import path from 'node:path';

import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/** React Navigation follows Back and links as on Android, and leaves the address bar alone. */
export const phoneNavigation = (): Plugin => ({
  name: 'phone-navigation',
  enforce: 'pre',
  resolveId: {
    filter: { id: /^\.\/use(BackButton|Linking|DocumentTitle)$/ },
    handler: (source, importer) =>
      importer?.includes('@react-navigation')
        ? path.resolve(importer, '..', `${source}.native.js`)
        : null,
  },
});

/** Reanimated learns what an animated style depends on from its Babel plugin. */
export const worklets = (): Plugin => ({
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: {
        include: /\.[jt]sx?$/,
        exclude: /node_modules\/(?!react-native-(keyboard-controller|zoom-toolkit))/,
      },
      code: /react-native-reanimated|["']worklet["']/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? source, map: result?.map ?? null };
    },
  },
});
