/** Text as search compares it: without case, accents or doubled spaces. */
export const foldForSearch = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    // SQLite can take a NUL for the end of the text.
    .replace(/[\s\0]+/g, ' ')
    .trim()
    .toLowerCase();
