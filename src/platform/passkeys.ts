import { requireOptionalNativeModule } from "expo";
import type { CreationOptions, NewPasskey, PasskeySignIn, RequestOptions } from "@/domain/schemas/passkeys";
import { PasskeyError, type PasskeySupport } from "./passkeys.types";

type Library = typeof import("react-native-passkeys");

/** Asks the native module directly, because importing the library throws where that is missing, as in Expo Go. */
export function passkeySupport(): PasskeySupport {
  const native = requireOptionalNativeModule<Pick<Library, "isSupported">>("ReactNativePasskeys");
  return native?.isSupported() ? "available" : "none";
}

/** The library's Swift and Kotlin halves tell their causes apart only in the message. */
function reasonOf(error: unknown): PasskeyError["reason"] {
  const message = String(error);
  if (/cancelled|NoCredentials|NotAllowedError/i.test(message)) return "declined";
  return /InvalidStateError/.test(message) ? "duplicate" : "failed";
}

async function ask<Credential>(
  host: string | undefined,
  run: (library: Library) => Promise<Credential | null>,
): Promise<Credential> {
  const credential = await run(await import("react-native-passkeys")).catch((error: unknown) => {
    throw new PasskeyError(reasonOf(error), host, error);
  });
  if (!credential) throw new PasskeyError("declined", host);
  return credential;
}

export function createPasskey(options: CreationOptions): Promise<NewPasskey["credential"]> {
  return ask(options.rp.id, (library) => library.create(options));
}

export function provePasskey(options: RequestOptions): Promise<PasskeySignIn["credential"]> {
  return ask(options.rpId, (library) => library.get(options));
}
