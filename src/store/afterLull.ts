/** By then a tap has had its answer, and the next one is still some way off. */
const LULL_MS = 200;

/** For work that must not hold up the answer to a tap. Gives a function that calls it off. */
export function afterLull(work: () => void): () => void {
  const timer = setTimeout(work, LULL_MS);
  return () => clearTimeout(timer);
}
