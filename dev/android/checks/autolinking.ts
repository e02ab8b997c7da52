import path from 'node:path';
import type { Check, Project } from '../project';

type Linked = { sourceDir: string };

const AUTOLINKER = 'node_modules/expo-modules-autolinking/bin/expo-modules-autolinking.js';

/** The Gradle projects that the two commands behind settings.gradle find. */
function linkedFolders(project: Project) {
  const ask = (command: string) =>
    JSON.parse(project.run('node', AUTOLINKER, command, '--platform', 'android', '--json'));
  const reactNative = Object.values<{ platforms: { android: Linked | null } }>(
    ask('react-native-config').dependencies,
  ).flatMap(({ platforms }) => platforms.android ?? []);
  const expo = ask('resolve').modules.flatMap(({ projects }: { projects: Linked[] }) => projects);
  return [...reactNative, ...expo].map(({ sourceDir }) => path.resolve(sourceDir));
}

// Compares folders, not names, so that a second copy of a library counts as missed.
export const checkAutolinking: Check = (project) => {
  const linked = linkedFolders(project);
  return project
    .libraries()
    .filter((library) => {
      const folders = project
        .find(`${library}/{android,platforms/android}/build.gradle{,.kts}`)
        .map((script) => path.resolve(project.root, script, '..'));
      return folders.length > 0 && !folders.some((folder) => linked.includes(folder));
    })
    .map((library) => `${library} has Android code that autolinking misses`);
};
