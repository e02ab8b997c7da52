/** Every page of a paged read, in order. */
export async function allPages(read) {
  const pages = [await read(null)];
  while (pages.at(-1).next) pages.push(await read(pages.at(-1).next));
  return pages;
}
