import type { Device } from "../support";

/** Browsers allow no passkeys at a numeric address. */
export const onLocalhost = (url: string) => ({ origin: url.replace("127.0.0.1", "localhost") });

export async function addAuthenticator({ context, page }: Device) {
  const chromium = await context.newCDPSession(page);
  await chromium.send("WebAuthn.enable");
  await chromium.send("WebAuthn.addVirtualAuthenticator", {
    options: {
      protocol: "ctap2",
      transport: "internal",
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
