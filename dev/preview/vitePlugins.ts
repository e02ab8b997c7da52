import path from 'node:path';

import { type PluginItem, transformAsync } from '@babel/core';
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
  // As on Android, a covered screen or tab is not painted, and keeps its layout. In a browser the
  // stack would drop the layout, so that lists measure themselves as empty.
  transformIndexHtml: () => [
    {
      tag: 'style',
      children: `
        #app [aria-hidden='true'][style*='display: none'] {
          display: flex !important;
          content-visibility: hidden;
        }
        #app [style*='z-index: -1'] > [aria-hidden='true'] {
          visibility: hidden;
        }`,
    },
  ],
});

const withBabel = (plugin: PluginItem) => async (source: string, filename: string) => {
  const result = await transformAsync(source, {
    filename,
    configFile: false,
    babelrc: false,
    sourceMaps: true,
    parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
    plugins: [plugin],
  });
  return { code: result?.code ?? source, map: result?.map ?? null };
};

/** As babel.config.js does for Metro and Jest. It must see the source before any other plugin. */
export const reactCompiler = (folder: string): Plugin => ({
  name: 'react-compiler',
  enforce: 'pre',
  transform: {
    filter: { id: `${folder}/**/*.{ts,tsx}` },
    // Elsewhere it skips a component that it cannot compile, and says nothing.
    handler: withBabel(['react-compiler', { panicThreshold: 'all_errors' }]),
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
    handler: withBabel(['react-native-worklets/plugin', { omitNativeOnlyData: true }]),
  },
});
