/** Spreadsheets keep an id as text with ="1" or '1, or make a figure of it: 1,234 or 1234.0. */
export function plainId(text: string): string {
  const id = text.replace(/^="|"$|^'|[.,]0{1,2}$/g, '');
  return /^\d{1,3}([.,'’\s]\d{2,3})+$/.test(id) ? id.replace(/\D/g, '') : id;
}
