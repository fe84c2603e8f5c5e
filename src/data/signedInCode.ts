import { startSession } from "./session";

export type SignedInCode = { startSession: typeof startSession };

/** A phone has all of the app installed. */
export async function loadSignedInCode(): Promise<SignedInCode> {
  return { startSession };
}

export function prefetchSignedInCode(): void {}
