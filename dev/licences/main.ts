import { writeFileSync } from 'node:fs';

import { collectLicences, OUTPUT } from './collect';

const licences = collectLicences();
writeFileSync(OUTPUT, `${JSON.stringify(licences, null, 2)}\n`);
console.log(`${licences.libraries.length} libraries, ${licences.texts.length} distinct texts`);
