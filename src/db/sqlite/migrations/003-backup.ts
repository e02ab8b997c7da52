/** Counts the trades that no backup holds, without reading the journal. */
export const tradesByChange = ['CREATE INDEX trades_by_change ON trades (updatedAt)'];
