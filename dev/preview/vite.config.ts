import path from 'node:path';
import { parseArgs } from 'node:util';

import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

import manifest from '../../package.json' with { type: 'json' };
import { phoneNavigation, reactCompiler, worklets } from './vitePlugins.ts';

const repository = path.resolve(import.meta.dirname, '../..');
const source = path.join(repository, 'src');
const { port } = parseArgs({
  strict: false,
  options: { port: { type: 'string', default: '5173' } },
}).values;

// Only src/device imports these, and the simulated phone takes its place.
const androidOnly = [
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  'expo',
  'expo-file-system',
  'expo-haptics',
  'expo-localization',
  'react-native-fs',
  'react-native-image-picker',
];

export default defineConfig({
  root: import.meta.dirname,
  // Previews that run side by side would overwrite a shared cache.
  cacheDir: path.join(repository, 'node_modules/.vite', String(port)),
  plugins: [phoneNavigation(), reactCompiler(source), worklets(), rnw()],
  resolve: { alias: { '@': source } },
  optimizeDeps: {
    // A library that Vite first meets while the page is open would reload it.
    include: [
      ...Object.keys(manifest.dependencies).filter((name) => !androidOnly.includes(name)),
      'idb-keyval',
      'mitt',
      'nanoid/non-secure',
      'react/compiler-runtime',
      'react-dom/client',
      'setimmediate',
      'sql.js',
      'zustand/react/shallow',
      'zustand/vanilla',
    ],
    rolldownOptions: { plugins: [phoneNavigation(), worklets()] },
  },
  server: { host: '127.0.0.1', hmr: process.env.HOT_RELOAD !== 'off' },
  preview: { host: '127.0.0.1', strictPort: true },
  build: {
    outDir: path.join(repository, '.cache/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
  },
});
