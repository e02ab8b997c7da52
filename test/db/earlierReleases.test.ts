import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { NO_FILTER } from '@/domain/review/journalFilter';

import { everyRecord } from '../../dev/replay/fillEveryTable';
import { checklist, home, launch, loss, traderAfter } from '../lock/trader';
import { METATRADER, TRADINGVIEW } from '../phone/apps';
import { HOUR } from '../support/testPhone';

// `npm run fixture:database` writes one of these for a release.
const folder = join(__dirname, '../fixtures/database');
const versions = readdirSync(folder)
  .filter((file) => file.endsWith('.sqlite'))
  .map((file) => basename(file, '.sqlite'));

describe.each(versions)('a database written by %s', (version) => {
  const { clocks, records } = JSON.parse(readFileSync(join(folder, `${version}.json`), 'utf8'));
  const database = readFileSync(join(folder, `${version}.sqlite`));
  const upgrade = () =>
    traderAfter([], {
      saved: { stored: { clock: { ...clocks, boot: clocks.boot + 1, elapsed: 0 } }, database },
    });

  it('opens with every record', async () => {
    const { openApp } = await upgrade();
    // What the checkpoint held is checked by serving out its lock, below.
    const { watch, ...kept } = records;
    expect(await everyRecord(await openApp().repository())).toMatchObject(kept);
  });

  it('finds its trades by their notes', async () => {
    const { readJournal } = await (await upgrade()).openApp().repository();
    const found = await readJournal({ ...NO_FILTER, search: 'held target' }, null, 10);
    expect(found).toMatchObject([{ note: `It's "A+";\nheld to target` }]);
  });

  it('shows its history', async () => {
    const { play } = await upgrade();
    expect((await play({ do: 'history', by: 'day' })).rows).toMatchObject([
      { date: '2027-01-15', trades: 2, net: '-230.00', reason: 'loss_limit', verdict: 'clean' },
      { date: '2027-01-14', trades: 0, net: null, reason: 'manual', verdict: 'unguarded' },
      { date: '2027-01-12', trades: 0, net: null, reason: null, verdict: 'broken' },
      { date: '2027-01-11', trades: 3, net: '40.3766', reason: 'loss', verdict: 'clean' },
    ]);
  });

  it('serves out its lock, then takes up the changes that were waiting', async () => {
    const { phone, play } = await upgrade();
    expect(await play(home)).toMatchObject({
      date: '2027-01-15',
      state: 'closed',
      countdown: '08:00:00',
      max: 3,
    });
    expect(await play(launch)).toMatchObject({ covered: true });
    expect(await play(home)).toMatchObject({ attempts: 1 });

    phone.wait(8 * HOUR);
    await play(checklist);
    await play({ ...loss, pnl: '900' });
    expect(await play(home)).toMatchObject({ state: 'open', used: 1, max: 10 });
    expect(await play({ do: 'deleteAll' })).toMatchObject({ refused: true });

    phone.wait(16 * HOUR);
    expect(await play(home)).toMatchObject({ apps: [TRADINGVIEW, METATRADER] });
    expect(await play({ do: 'deleteAll' })).toEqual({ refused: false });
  });
});
