import { strFromU8, unzipSync, zipSync } from 'fflate';

import { backupOf, contentsOf, restoreOn, traderWithJournal } from './support';

const LOST = 'first entry';

const pathOfLost = (zip) =>
  Object.entries(unzipSync(zip)).find(([, bytes]) => strFromU8(bytes) === LOST)[0];

const flipping = (place: (zip: Buffer) => number) => (zip) => {
  const copy = Buffer.from(zip);
  copy[place(copy)] ^= 1;
  return copy;
};

const picturesOn = ({ phone }) =>
  [...phone.pictures.files.values()].map((bytes) => strFromU8(bytes));

describe.each([
  ['is damaged', flipping((zip) => zip.indexOf(LOST))],
  ['has a damaged header', flipping((zip) => zip.indexOf(pathOfLost(zip)) - 30)],
  [
    'is missing',
    (zip) => zipSync(unzipSync(zip, { filter: ({ name }) => name !== pathOfLost(zip) })),
  ],
])('a backup in which one screenshot %s', (_name, spoil) => {
  it('is offered without it, and restores all else', async () => {
    const [first, second] = [await traderWithJournal(), await traderWithJournal('second')];
    const confirm = jest.fn(async () => true);

    const restored = await restoreOn(second, spoil(await backupOf(first)), { confirm });

    expect(confirm.mock.calls).toMatchObject([
      [{ unreadableScreenshots: 0 }],
      [{ unreadableScreenshots: 1 }],
    ]);
    expect(restored).toMatchObject({ trades: 1, screenshots: 1, missingScreenshots: 1 });
    expect(contentsOf(second).rows).toEqual(contentsOf(first).rows);
    expect(picturesOn(second)).toEqual(['first exit']);
  });

  it('changes nothing if that offer is declined', async () => {
    const zip = spoil(await backupOf(await traderWithJournal()));
    const trader = await traderWithJournal('second');
    const before = contentsOf(trader);
    const confirm = jest.fn().mockResolvedValueOnce(true).mockResolvedValueOnce(false);

    expect(await restoreOn(trader, zip, { confirm })).toBeNull();
    expect(contentsOf(trader)).toEqual(before);
  });

  it('leaves the phone its own copy of that screenshot', async () => {
    const trader = await traderWithJournal();
    const before = contentsOf(trader);

    await restoreOn(trader, spoil(await backupOf(trader)));

    expect(contentsOf(trader)).toEqual(before);
  });
});
