import path from 'node:path';

import { BLOCKER, buildOnce, java, kotlinc, LANGUAGE, library } from './compiler';

const libraries = ['kotlin-stdlib.jar', 'kotlin-test.jar'].map(library).join(path.delimiter);

/** DiskFiles comes too: it is the one part of the shell that needs nothing of Android. */
export function runOnJvm(mainClass: string, extraSources: string[], args: string[] = []) {
  const inputs = [`${BLOCKER}/DiskFiles.kt`, ...extraSources];
  const jar = buildOnce(`${mainClass}.jar`, inputs, (sources, output) => {
    const options = ['-no-stdlib', '-no-reflect', '-cp', libraries, '-d', output];
    kotlinc('jvm.K2JVMCompiler', [...LANGUAGE, ...options, ...sources]);
  });
  const classPath = [jar, libraries].join(path.delimiter);
  java(['-cp', classPath, `app.dawnlatch.blocker.core.${mainClass}`, ...args]);
}
