export const POINT = { decimalMark: '.', groupMark: ',' };
export const COMMA = { decimalMark: ',', groupMark: '.' };
