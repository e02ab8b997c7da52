import { spawnSync, type StdioOptions } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');
export const CACHE = path.join(ROOT, '.cache/kotlin');
export const BLOCKER = 'android/app/src/main/java/app/dawnlatch/blocker';

const KOTLIN_HOME = path.join(ROOT, 'node_modules/kotlin-compiler');
const JAVA = process.env.JAVA_HOME ? path.join(process.env.JAVA_HOME, 'bin/java') : 'java';

/** The language that React Native's Gradle build compiles the core as. */
export const LANGUAGE =
  '-language-version 2.1 -api-version 2.1 -Xsuppress-version-warnings -Werror'.split(' ');

export const library = (name: string) => path.join(KOTLIN_HOME, 'lib', name);

/** Ends this process if Java is missing or fails. */
export function java(args: string[], stdio: StdioOptions = 'inherit') {
  const { error, status } = spawnSync(JAVA, args, { cwd: ROOT, stdio });
  if (error) console.error('The Kotlin core needs JDK 17: put java on PATH, or set JAVA_HOME.');
  if (status !== 0) process.exit(status ?? 1);
}

/** Messages go to standard error, because replay's standard output is JSON. */
export function kotlinc(target: 'js.K2JSCompiler' | 'jvm.K2JVMCompiler', args: string[]) {
  const shortRun = ['-Xmx1g', '-XX:TieredStopAtLevel=1', '-XX:+UseSerialGC'];
  const compiler = ['-cp', library('kotlin-compiler.jar'), `org.jetbrains.kotlin.cli.${target}`];
  java([...shortRun, ...compiler, ...args], ['ignore', process.stderr, process.stderr]);
}

export const filesIn = (folder: string, extension = '.kt') =>
  fs
    .readdirSync(path.join(ROOT, folder))
    .filter((name) => name.endsWith(extension))
    .sort()
    .map((name) => path.join(folder, name));

/**
 * Builds one file from the core and the given sources, unless the same inputs were built before.
 * Each build has a folder of its own and ends with a rename, so two can run at once.
 */
export function buildOnce(
  name: string,
  extraSources: string[],
  build: (sources: string[], output: string) => void,
) {
  const sources = [...filesIn(`${BLOCKER}/core`), ...extraSources];
  const hash = createHash('sha256').update(fs.readFileSync(path.join(KOTLIN_HOME, 'build.txt')));
  for (const file of [...sources, ...filesIn('dev/kotlin', '.ts')]) {
    hash.update(file).update(fs.readFileSync(path.join(ROOT, file)));
  }
  const built = path.join(CACHE, `${hash.digest('hex').slice(0, 16)}-${name}`);
  if (fs.existsSync(built)) return built;

  fs.mkdirSync(CACHE, { recursive: true });
  const scratch = fs.mkdtempSync(path.join(CACHE, 'building-'));
  process.once('exit', () => fs.rmSync(scratch, { recursive: true }));
  build(sources, path.join(scratch, name));
  fs.renameSync(path.join(scratch, name), built);
  return built;
}
