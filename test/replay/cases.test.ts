import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readCases } from '../../dev/replay/caseFile';
import { unmetExpectations } from '../../dev/replay/expectations';
import { playCase } from '../../dev/replay/player';

const folder = join(__dirname, 'cases');

describe.each(readdirSync(folder))('%s', (file) => {
  it.each(readCases(readFileSync(join(folder, file), 'utf8'), folder))(
    '$name',
    async (replayCase) => {
      expect(replayCase.steps.some((step) => step.expect)).toBe(true);
      expect(unmetExpectations(replayCase, await playCase(replayCase))).toEqual([]);
    },
  );
});
