import { METATRADER } from '../phone/apps';
import { checklist, home, launch, loss, MIDNIGHT, onboard, traderAfter } from './trader';

const ENTRIES = 146_000;

it('takes in a log too long to pass as arguments, and the lock ends', async () => {
  const { phone, play } = await traderAfter([onboard(), checklist, loss, { do: 'kill' }]);
  for (let entry = 0; entry < ENTRIES; entry++) {
    phone.launch(METATRADER);
    phone.goHome();
  }
  expect(await play(home)).toMatchObject({ attempts: ENTRIES, blockerWarning: false });
  expect(phone.service.readLog()).toEqual([]);

  await play({ do: 'wait', until: MIDNIGHT });
  await play(checklist);
  expect(await play(launch)).toMatchObject({ covered: false });
});
