import { spawnSync } from 'node:child_process';
import { kotlinFiles } from '../kotlin';
import type { Check } from '../project';

const ERROR = /^(.+\.kt):(\d+):(\d+): error: (.*)$/gm;
const UNRESOLVED_CLASS = /^unresolved reference '(R|[A-Z]\w*[a-z]\w*)'/;
const GENERATED = ['app.dawnlatch.R', 'app.dawnlatch.BuildConfig'];

/**
 * Without the Android SDK the app's Kotlin cannot compile, yet two kinds of error are real
 * whatever the class path: bad syntax, and a class that is neither declared nor imported.
 */
export const checkKotlinNames: Check = (project) => {
  const sources = kotlinFiles(project);
  const { stderr, error } = spawnSync(
    'node_modules/kotlin-compiler/bin/kotlinc',
    [
      '-language-version',
      '2.1',
      '-d',
      project.scratch('kotlin'),
      ...sources.map(({ file }) => file),
    ],
    { cwd: project.root, encoding: 'utf8', maxBuffer: Infinity },
  );
  if (error) throw error;
  const errors = [...stderr.matchAll(ERROR)];
  if (errors.length === 0) return [`kotlinc did not read the sources. ${stderr}`];

  return sources.flatMap(({ file, packageName, imports }) => {
    const lines = project.text(file).split('\n');
    const isReal = ([, , line, column, message]: string[]) => {
      const name = UNRESOLVED_CLASS.exec(message)?.[1];
      if (!name) return message.startsWith('syntax error');
      const isQualified = lines[Number(line) - 1][Number(column) - 2] === '.';
      const isImported = imports.some((imported) => imported.endsWith(`.${name}`));
      return !isQualified && !isImported && !GENERATED.includes(`${packageName}.${name}`);
    };
    return errors.filter((found) => found[1].endsWith(file) && isReal(found)).map(([text]) => text);
  });
};
