/** The stored data is spoilt or gone, so trying again will not help. The message is the cause. */
export class Damage extends Error {
  override name = 'Damage';
}
