import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');

// React Native, Expo and a few libraries list their build tools and types as dependencies.
const BUILD_TOOLS = [
  /^@types\//,
  /^@babel\/(?!runtime$)/,
  /^babel-/,
  /^@expo\/(?!dom-webview$|log-box$)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(expo-modules-autolinking|hermes-compiler|metro-source-map|react-devtools-core)$/,
  /^(commander|convert-source-map|find-up|picocolors|plist|sf-symbols-typescript|tinyglobby|ws|yargs)$/,
];

export const manifestIn = (folder: string) =>
  JSON.parse(readFileSync(path.join(folder, 'package.json'), 'utf8'));

function locate(name: string, from: string): string {
  const folder = path.join(from, 'node_modules', name);
  if (existsSync(folder)) return folder;
  if (from === ROOT) throw new Error(`${name} is not installed.`);
  return locate(name, path.dirname(from));
}

/** The folders of the app's dependencies, and of theirs in turn. */
export function shippedPackages(): string[] {
  const folders = new Set([ROOT]);
  for (const folder of folders) {
    for (const name of Object.keys(manifestIn(folder).dependencies ?? {})) {
      if (!BUILD_TOOLS.some((tool) => tool.test(name))) folders.add(locate(name, folder));
    }
  }
  return [...folders].slice(1);
}
