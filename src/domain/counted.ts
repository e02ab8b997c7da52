/** "1 app", "3 apps" or, given its plural, "2 losses". */
export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;
