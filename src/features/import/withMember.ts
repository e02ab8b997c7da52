/** The list with or without one item. */
export const withMember = (list: string[], item: string, isMember: boolean): string[] =>
  isMember ? [...list, item] : list.filter((other) => other !== item);
