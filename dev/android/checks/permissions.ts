import { strFromU8, unzipSync } from 'fflate';
import { APP, type Check, elementsOf, type Project } from '../project';

// docs/privacy.md tells users what each is for.
const EXPECTED = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_NOTIFICATION_POLICY',
  'FOREGROUND_SERVICE',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
].map((name) => `android.permission.${name}`);

const MANIFEST = 'AndroidManifest.xml';

function permissionsIn(project: Project, file: string) {
  const xml = file.endsWith('.aar')
    ? strFromU8(
        unzipSync(project.bytes(file), { filter: ({ name }) => name === MANIFEST })[MANIFEST],
      )
    : project.text(file);
  return elementsOf(xml)
    .filter(({ tagName }) => tagName.startsWith('uses-permission'))
    .map((element) => ({
      file,
      name: element.getAttribute('android:name'),
      isRemoval: element.getAttribute('tools:node') === 'remove',
    }));
}

export const checkPermissions: Check = (project) => {
  const removed = permissionsIn(project, `${APP}/release/${MANIFEST}`)
    .filter(({ isRemoval }) => isRemoval)
    .map(({ name }) => name);
  const accountedFor = [...EXPECTED, ...removed];

  return project
    .find(
      `${APP}/{main,release}/${MANIFEST}`,
      'node_modules/**/src/{main,release}/AndroidManifest*.xml',
      'node_modules/**/*.aar',
    )
    .flatMap((file) => permissionsIn(project, file))
    .filter(({ name, isRemoval }) => !isRemoval && !accountedFor.includes(name))
    .map(({ file, name }) => `${file} asks for ${name}, which is neither expected nor removed`);
};
