import { generateKeyPairSync, hash, randomBytes, sign } from "node:crypto";
import { isoCBOR } from "@simplewebauthn/server/helpers";

type Ceremony = { challenge: string; origin: string; rpId: string; verified?: boolean };
export type SoftwareKey = { create(ceremony: Ceremony): object; get(ceremony: Ceremony): object };

export const SITE = { origin: "https://learn.example.org", rpId: "learn.example.org" };
/** The settings of a school at `SITE` that has both phone apps. */
export const SITE_SETTINGS = {
  PUBLIC_URL: SITE.origin,
  IOS_APP_ID: "ABCDE12345.org.example.learning",
  ANDROID_PACKAGE: "org.example.learning",
  ANDROID_CERT_SHA256: Array(32).fill("FB").join(":"),
};

const [PRESENT, VERIFIED, WITH_KEY] = [0x01, 0x04, 0x40];
const text = (bytes: Uint8Array): string => Buffer.from(bytes).toString("base64url");

/** An authenticator for tests, with one ES256 passkey. Like synced passkeys, it keeps no counter. */
export function softwareKey(): SoftwareKey {
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const id = randomBytes(32);
  const credential = { id: text(id), rawId: text(id), type: "public-key" };

  const clientData = (type: string, { challenge, origin }: Ceremony): Buffer =>
    Buffer.from(JSON.stringify({ type, challenge, origin }));
  const authData = ({ rpId, verified = true }: Ceremony, flags = 0): Buffer =>
    Buffer.from([...hash("sha256", rpId, "buffer"), PRESENT | (verified ? VERIFIED : 0) | flags, 0, 0, 0, 0]);

  return {
    create(ceremony) {
      const { x = "", y = "" } = publicKey.export({ format: "jwk" });
      const point = [x, y].map((part, index) => [-2 - index, Buffer.from(part, "base64url")] as const);
      const key = isoCBOR.encode(new Map<number, number | Uint8Array>([[1, 2], [3, -7], [-1, 1], ...point]));
      const attested = Buffer.concat([authData(ceremony, WITH_KEY), Buffer.alloc(17), Buffer.of(id.length), id, key]);
      const attestation = new Map<string, string | Uint8Array | Map<string, string>>([
        ["fmt", "none"],
        ["attStmt", new Map()],
        ["authData", attested],
      ]);
      const clientDataJSON = text(clientData("webauthn.create", ceremony));
      return { ...credential, response: { clientDataJSON, attestationObject: text(isoCBOR.encode(attestation)) } };
    },
    get(ceremony) {
      const [client, authenticator] = [clientData("webauthn.get", ceremony), authData(ceremony)];
      const signature = sign("sha256", Buffer.concat([authenticator, hash("sha256", client, "buffer")]), privateKey);
      const response = {
        clientDataJSON: text(client),
        authenticatorData: text(authenticator),
        signature: text(signature),
      };
      return { ...credential, response };
    },
  };
}
