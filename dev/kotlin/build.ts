import fs from 'node:fs';
import path from 'node:path';

import { buildOnce, CACHE, filesIn, kotlinc, LANGUAGE, library } from './compiler';

const NAME = 'blocker-core.js';

const built = buildOnce(NAME, filesIn('test/phone/blocker'), (sources, output) => {
  const klib = path.join(path.dirname(output), 'klib');
  const linked = path.join(path.dirname(output), 'linked');
  const compile = (folder: string, args: string[]) =>
    kotlinc('js.K2JSCompiler', [
      ...['-libraries', library('kotlin-stdlib-js.klib')],
      ...['-ir-output-dir', folder, '-ir-output-name', 'core'],
      ...args,
    ]);
  compile(klib, [...LANGUAGE, ...sources]);
  compile(linked, [
    ...['-Xir-produce-js', '-Xir-dce', '-module-kind', 'commonjs'],
    ...['-target', 'es2015', '-Xes-long-as-bigint'],
    `-Xinclude=${path.join(klib, 'core.klib')}`,
  ]);
  fs.renameSync(path.join(linked, 'core.js'), output);
  // Kotlin nests its exports by package, and Vite knows CommonJS only by this assignment.
  fs.appendFileSync(output, 'module.exports = module.exports.app.dawnlatch.blocker.simulated;\n');
});

const current = path.join(CACHE, NAME);
if (!fs.existsSync(current) || !fs.readFileSync(current).equals(fs.readFileSync(built))) {
  const staged = `${current}.${process.pid}`;
  fs.copyFileSync(built, staged);
  fs.renameSync(staged, current);
}
