import { readFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

import { readCases } from './caseFile';
import { unmetExpectations } from './expectations';
import { playCase } from './player';

async function replay(file: string | undefined) {
  if (!file) throw new Error('Usage: npm run -s replay -- FILE');
  const path = resolve(process.env.INIT_CWD ?? '.', file);
  const text = new TextDecoder().decode(readFileSync(path));
  const everyResult: unknown[][] = [];
  for (const replayCase of readCases(text, dirname(path))) {
    const results = await playCase(replayCase);
    everyResult.push(results);
    for (const unmet of unmetExpectations(replayCase, results)) {
      console.error(unmet);
      process.exitCode = 1;
    }
  }
  console.log(JSON.stringify(everyResult));
}

replay(process.argv[2]).catch((error) => {
  console.error(error.message);
  process.exitCode = 2;
});
