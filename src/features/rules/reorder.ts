export function moved<Item>(items: readonly Item[], from: number, to: number): Item[] {
  const result = [...items];
  result.splice(to, 0, ...result.splice(from, 1));
  return result;
}

/** Where a dragged row would land, and how far that is. It passes a row at that row's middle. */
export function dropTarget(heights: readonly number[], from: number, dragged: number) {
  'worklet';
  const direction = dragged < 0 ? -1 : 1;
  const ahead = direction < 0 ? heights.slice(0, from).reverse() : heights.slice(from + 1);
  let to = from;
  let passed = 0;
  for (const height of ahead) {
    if (Math.abs(dragged) <= passed + height / 2) break;
    passed += height;
    to += direction;
  }
  return { to, distance: passed * direction };
}
