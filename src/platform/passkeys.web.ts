import type { CreationOptions, NewPasskey, PasskeySignIn, RequestOptions } from "@/domain/schemas/passkeys";
import { PasskeyError, type PasskeySupport } from "./passkeys.types";

type Library = typeof import("@simplewebauthn/browser");

const REASONS: Record<string, PasskeyError["reason"]> = {
  NotAllowedError: "declined",
  AbortError: "declined",
  InvalidStateError: "duplicate",
  SecurityError: "wrongAddress",
};

export function passkeySupport(): PasskeySupport {
  if (typeof PublicKeyCredential !== "function") return "none";
  return /^[\d.]+$|^\[/.test(location.hostname) ? "numericAddress" : "available";
}

async function ask<Credential>(
  host: string | undefined,
  run: (library: Library) => Promise<Credential>,
): Promise<Credential> {
  return run(await import("@simplewebauthn/browser")).catch((error: Error) => {
    throw new PasskeyError(REASONS[error.name] ?? "failed", host, error);
  });
}

export function createPasskey(optionsJSON: CreationOptions): Promise<NewPasskey["credential"]> {
  return ask(optionsJSON.rp.id, (library) => library.startRegistration({ optionsJSON }));
}

export function provePasskey(optionsJSON: RequestOptions): Promise<PasskeySignIn["credential"]> {
  return ask(optionsJSON.rpId, (library) => library.startAuthentication({ optionsJSON }));
}
