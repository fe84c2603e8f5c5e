import { useState } from "react";
import { auth } from "@/data/auth";
import type { SignedIn } from "@/domain/schemas/accounts";

export type CodeSignIn = {
  /** The address that a code has been sent to. */
  sentTo: string | undefined;
  sendCode(email: string): Promise<void>;
  submitCode(code: string): Promise<void>;
  startOver(): void;
};

export function useCodeSignIn(): CodeSignIn {
  const [sentTo, setSentTo] = useState<string>();
  return {
    sentTo,
    async sendCode(email) {
      await auth.api.json("/auth/start", { method: "POST", body: { email } });
      setSentTo(email);
    },
    async submitCode(code) {
      const body = { email: sentTo, code, deviceId: await auth.deviceId() };
      await auth.begin(await auth.api.json<SignedIn>("/auth/code", { method: "POST", body }));
    },
    startOver: () => setSentTo(undefined),
  };
}
