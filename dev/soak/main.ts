import { randomInt } from 'node:crypto';

import { soak } from './soak';

const [count = 1000, seed = randomInt(2 ** 31)] = process.argv.slice(2).map(Number);

if (!Number.isInteger(count) || count < 1 || !Number.isInteger(seed)) {
  console.error('Usage: npm run soak -- [COUNT] [SEED]');
  process.exit(2);
}

console.log(`Playing ${count} sequences from seed ${seed}.`);
soak(count, seed).then(
  (counts) => {
    console.table(Object.fromEntries(Object.entries(counts).sort()));
    console.log(`All ${Object.values(counts).reduce((sum, n) => sum + n)} steps held.`);
  },
  (error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
