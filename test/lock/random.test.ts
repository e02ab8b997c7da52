import { soak } from '../../dev/soak/soak';

const REASONS = [
  'loss',
  'loss_limit',
  'weekly_loss',
  'give_back',
  'max_losses',
  'profit_target',
  'max_trades',
  'manual',
];

// The seed is one whose sequences reach every rule. `npm run soak -- COUNT` plays many more.
it('the lock holds, and ends, through random commands, clock moves and restarts', async () => {
  const counts = await soak(150, 3);
  const reached = [
    ...[...REASONS, 'paused', 'dayOff'].map((shown) => `home: ${shown}`),
    ...['launch: covered', 'launch: asked', 'stall', 'install'],
  ];
  expect(Object.keys(counts)).toEqual(expect.arrayContaining(reached));
});
