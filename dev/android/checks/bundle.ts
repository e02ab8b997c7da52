import path from 'node:path';
import { type Check, type Project, SCRATCH } from '../project';

export const KEPT_BUNDLE = `${SCRATCH}/bundle/index.android.bundle`;

const MAX_BYTECODE_MB = 7;

const HERMESC: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

// Both steps take the flags that Gradle's release build gives them.

function bundle(project: Project, output: string): string[] {
  project.run(
    'node',
    'node_modules/react-native/cli.js',
    'bundle',
    '--platform=android',
    '--dev=false',
    '--minify=false',
    '--reset-cache',
    '--entry-file=index.js',
    `--bundle-output=${output}`,
    `--sourcemap-output=${output}.map`,
    `--assets-dest=${path.dirname(output)}/res`,
  );
  return project.json(`${output}.map`).sources;
}

function compile(project: Project, source: string) {
  const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC[process.platform]}`;
  const output = `${source}.hbc`;
  project.run(hermesc, '-w', '-emit-binary', '-O', '-output-source-map', '-out', output, source);
  return project.bytes(output);
}

export const checkBundle: Check = (project) => {
  project.scratch('bundle');
  const files = bundle(project, KEPT_BUNDLE).map((source) => path.relative(project.root, source));
  if (!files.includes('index.js')) return ['The source map does not list the bundle’s files.'];

  const megabytes = compile(project, KEPT_BUNDLE).length / 1e6;
  console.log(`Hermes bytecode: ${megabytes.toFixed(2)} MB, from ${files.length} modules`);

  return [
    ...files
      .filter((file) => /^(dev|test|\.cache)[\\/]/.test(file))
      .map((file) => `${file} is in the release bundle`),
    ...(megabytes > MAX_BYTECODE_MB ? [`The bytecode is over ${MAX_BYTECODE_MB} MB`] : []),
  ];
};
