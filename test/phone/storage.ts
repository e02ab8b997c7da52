export type Stored = Record<string, object>;

/**
 * Gives a part of the phone its lasting state, which it then changes in place. The state must suit
 * `structuredClone`, since the preview keeps it in the browser.
 */
export type Keep = <State extends object>(part: string, fresh: State) => State;

export const keepIn =
  (stored: Stored): Keep =>
  (part, fresh) =>
    (stored[part] = { ...fresh, ...stored[part] });
