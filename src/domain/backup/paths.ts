import { journalPath, MANIFEST_PATH } from './format';
import { damaged, outsideFolder, problem } from './problems';

const LEAVES_FOLDER = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

const foldersWith = (paths: string[], file: string) =>
  paths
    .filter((path) => `/${path}`.endsWith(`/${file}`))
    .map((path) => path.slice(0, -file.length));

function rootOf(paths: string[]): string {
  const [root, other] = foldersWith(paths, MANIFEST_PATH);
  const hasJournal = foldersWith(paths, journalPath(1)).length > 0;
  if (other !== undefined) throw problem(hasJournal ? 'several' : 'notOurs');
  if (root !== undefined) return root;
  if (hasJournal) throw damaged(`${MANIFEST_PATH} is missing`);
  throw problem(paths.some((path) => path.endsWith('.zip')) ? 'nested' : 'notOurs');
}

/**
 * A zip's entries by their path in the backup. One that was unpacked and packed again may be
 * wrapped in a folder, and may have Windows' slashes.
 */
export function byBackupPath<Entry extends { path: string }>(entries: Entry[]): Map<string, Entry> {
  const pathOf = (entry: Entry) => entry.path.replaceAll('\\', '/');
  const paths = entries.map(pathOf);
  const escaping = paths.find((path) => LEAVES_FOLDER.test(path));
  if (escaping) throw outsideFolder(escaping);

  const root = rootOf(paths);
  const inside = entries.filter((entry) => pathOf(entry).startsWith(root));
  const found = new Map(inside.map((entry) => [pathOf(entry).slice(root.length), entry]));
  if (found.size < inside.length) throw damaged('two of its files have the same name');
  return found;
}
