import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readCases, writeCases } from '../../dev/replay/caseFile';
import { holds } from '../../dev/replay/expectations';

const folder = mkdtempSync(join(tmpdir(), 'replay-'));
afterAll(() => rmSync(folder, { recursive: true }));

const caseOf = (...steps) => [{ name: 'a case', zone: 'UTC', start: '2027-01-12T08:00Z', steps }];

function replay(text: string) {
  writeFileSync(join(folder, 'case.json'), text);
  const script = [
    require.resolve('tsx/cli'),
    '--tsconfig',
    'dev/tsconfig.json',
    'dev/replay/main.ts',
  ];
  return spawnSync(process.execPath, [...script, 'case.json'], {
    cwd: join(__dirname, '../..'),
    env: { ...process.env, INIT_CWD: folder },
    encoding: 'utf8',
  });
}

it('prints one result a step and nothing else, from a file with a byte-order mark', () => {
  const steps = [{ do: 'home', expect: { state: 'onboarding' } }, { do: 'kill' }, { do: 'endDay' }];
  const { status, stdout, stderr } = replay(`\ufeff${writeCases(caseOf(...steps))}`);
  expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
  expect(JSON.parse(stdout)).toEqual([
    [{ state: 'onboarding' }, {}, { refused: true, message: 'Set up Dawnlatch first.' }],
  ]);
});

it('exits 1 and names the step whose expectation fails, and plays on', () => {
  const steps = [{ do: 'kill' }, { do: 'home', expect: { state: 'open' } }, { do: 'reboot' }];
  const { status, stdout, stderr } = replay(writeCases(caseOf(...steps)));
  expect(status).toBe(1);
  expect(stderr).toContain('"a case", step 2 (home): expected {"state":"open"}');
  expect(JSON.parse(stdout)).toEqual([[{}, { state: 'onboarding' }, {}]]);
});

it('exits 2 and names a step that cannot be played', () => {
  const { status, stdout, stderr } = replay(
    writeCases(caseOf({ do: 'wait', until: '2027-01-12T07:00Z' })),
  );
  expect({ status, stdout }).toEqual({ status: 2, stdout: '' });
  expect(stderr).toContain('"a case", step 1 (wait): The clock is already past');
});

it.each([
  [{ do: 'unlock' }, 'steps[0].do'],
  [{ do: 'settings', maxtrades: 2 }, 'maxtrades'],
  [{ do: 'setClock', to: '2027-01-12T08:00:00' }, 'steps[0].to'],
  [{ do: 'setZone', zone: 'Mars/Olympus' }, 'Unknown time zone'],
])('refuses a file with the step %j', (step, message) => {
  expect(() => readCases(writeCases(caseOf(step)))).toThrow(message);
});

it.each([
  [{ rows: [{ net: null }] }, { rows: [{ net: null, wins: 1 }] }, true],
  [{ rows: [{}] }, { rows: [{}, {}] }, false],
  [{ rows: [] }, { rows: [{}] }, false],
  [{ reason: null }, {}, false],
  [{ used: 1 }, { used: '1' }, false],
])('expecting %j of %j is %s', (expected, actual, isMet) => {
  expect(holds(expected, actual)).toBe(isMet);
});
