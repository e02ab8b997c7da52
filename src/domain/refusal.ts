/** A rule said no. The message is written for the trader, and nothing has changed. */
export class Refusal extends Error {
  override name = 'Refusal';
}
