/** Keeps a sum of millions of stamps exact. */
export const CHECKSUM_MODULUS = 2_147_483_647;

/**
 * Adds up the squares of the stamps of a learner's rows, as the server does in SQL. Equal sums mean that a device holds exactly what
 * the server does. Unlike a cursor, that also shows a restore, a damaged value and a read that was cut short.
 * Without squaring, one stamp that is later than the server's could cancel another that is as much earlier.
 */
export function checksumOf(stamps: readonly number[]): number {
  const modulus = BigInt(CHECKSUM_MODULUS);
  return stamps.reduce((sum, stamp) => sum + Number((BigInt(stamp) * BigInt(stamp)) % modulus), 0);
}

export const etagOf = (checksum: number): string => `W/"${checksum}"`;
