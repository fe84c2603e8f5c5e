import { isIP } from "node:net";
import { refuse } from "../http/errors";
import type { School } from "../school";

export type RelyingParty = { id: string; origins: string[] };

const THIS_COMPUTER = ["127.0.0.1", "[::1]", "0.0.0.0", "[::]"];

/** The host name that passkeys are bound to, and the origins that may use them. */
export function relyingParty({ publicUrl, settings }: School): RelyingParty {
  const address = new URL(publicUrl);
  // WebAuthn takes no IP address, but the same server is also reached as localhost.
  if (THIS_COMPUTER.includes(address.hostname)) address.hostname = "localhost";
  if (isIP(address.hostname) || address.hostname.startsWith("[")) {
    throw refuse(409, "passkeys_unavailable");
  }
  // An Android app has no web origin: it names the certificate that it was signed with.
  const androidApps = settings.ANDROID_CERT_SHA256.map(
    (fingerprint) =>
      `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(":", ""), "hex").toString("base64url")}`,
  );
  return { id: address.hostname, origins: [address.origin, ...androidApps] };
}
