import { soak } from '../../dev/soak/soak';

const REASONS = ['loss', 'loss_limit', 'max_losses', 'profit_target', 'max_trades', 'manual'];

// `npm run soak -- COUNT` plays many more.
it('the lock holds, and ends, through random commands, clock moves and restarts', async () => {
  const counts = await soak(100, 1);
  const reached = [...REASONS.map((reason) => `home: ${reason}`), 'launch: covered'];
  expect(Object.keys(counts)).toEqual(expect.arrayContaining(reached));
});
