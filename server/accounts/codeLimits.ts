const MINUTE_MS = 60_000;

export const CODE_MINUTES = 10;

/** Everything that bounds guessing and mailing. `codeLimits.test.ts` works out a guesser's odds from these. */
export const codeLimits = {
  lifetimeMs: CODE_MINUTES * MINUTE_MS,
  /** For the client that asked for a code, and as many again for all others together. */
  tries: 5,
  /** Unused codes for one address within a code's lifetime. */
  perClient: 5,
  perNetwork: 10,
  /** How long wrong guesses at an address are remembered. Signing in does not reset them. */
  memoryMs: 90 * 24 * 60 * MINUTE_MS,
  /** Codes that one network has had sent, to addresses that have not used one. Printing one bothers nobody. */
  unansweredMailed: { hits: 300, windowMs: 60 * MINUTE_MS },
  unansweredPrinted: { hits: 600, windowMs: 60 * MINUTE_MS },
  /** Addresses that one network may try which the school does not let in. They draw on no other allowance. */
  turnedAway: { hits: 300, windowMs: 60 * MINUTE_MS },
  /** Codes that one network may ask for addresses without an account, answered or not. */
  newAddresses: { hits: 5_000, windowMs: 10 * MINUTE_MS },
};

/**
 * An address is never locked, since anyone could then lock it. Its codes grow faster than the guesses instead.
 * Open codes count too, or a guesser could collect short ones first.
 */
export function codeDigits(wrongGuesses: number, openCodes: number): number {
  const pressure = wrongGuesses + 2 * openCodes;
  return pressure < 10 ? 6 : 6 + 2 * String(pressure).length;
}
