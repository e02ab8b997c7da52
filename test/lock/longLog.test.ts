import { crc32 } from 'node:zlib';

import { checklist, home, launch, loss, MIDNIGHT, onboard, traderAfter } from './trader';

const ENTRIES = 146_000;
const TIMEOUT_MS = 180_000;

/** Repeats the log's last entry. Opening an app that often would take minutes. */
function lengthened(log: string) {
  const [type, version, number, ...rest] = log
    .slice(log.lastIndexOf('\n') + 1)
    .split('\t')
    .slice(0, -1);
  return Array.from({ length: ENTRIES }, (_, index) => {
    const line = [type, version, +number + index, ...rest].join('\t');
    return `\n${line}\t${crc32(line).toString(16).padStart(8, '0')}`;
  }).join('');
}

it(
  'takes in a log too long to pass as arguments, and the lock ends',
  async () => {
    const { phone, play } = await traderAfter([onboard(), checklist, loss, { do: 'kill' }, launch]);
    const { files } = phone.service;
    files.log = lengthened(files.log);
    expect(await play(home)).toMatchObject({ attempts: ENTRIES, blockerWarning: false });
    expect(phone.service.readLog()).toEqual([]);

    await play({ do: 'wait', until: MIDNIGHT });
    await play(checklist);
    expect(await play(launch)).toMatchObject({ covered: false });
  },
  TIMEOUT_MS,
);
