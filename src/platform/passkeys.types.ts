/** `numericAddress`: the browser has passkeys, but WebAuthn binds them to a name and never to an IP address. */
export type PasskeySupport = "available" | "numericAddress" | "none";

/** The device made or gave no passkey. Systems report "cancelled" and "has none" alike, as `declined`. */
export class PasskeyError extends Error {
  override name = "PasskeyError";

  constructor(
    readonly reason: "declined" | "duplicate" | "wrongAddress" | "failed",
    /** The host name that the school's passkeys are bound to. */
    readonly host: string | undefined,
    cause?: unknown,
  ) {
    super(reason, { cause });
  }
}
