import type { Format } from './format';

export const topstepX: Format = {
  id: 'topstepx',
  name: 'TopstepX',
  help: 'Export Trades as CSV, not Orders.',
  headings: {
    id: 'Id',
    instrument: 'ContractName',
    direction: 'Type',
    opened: 'EnteredAt',
    closed: 'ExitedAt',
    gross: 'PnL',
    fees: 'Fees',
    commission: 'Commissions',
  },
  recognisedBy: ['id', 'instrument', 'direction', 'opened', 'closed', 'gross'],
  costsAre: 'positive',
  joins: 'overlapping',
  monthFirstWhen: /^\d+\/\d+\/\d{4}/,
  currencyOf: () => 'USD',
};
