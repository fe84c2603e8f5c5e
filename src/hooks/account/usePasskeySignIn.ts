import { useState } from "react";
import { auth } from "@/data/auth";
import type { SignedIn } from "@/domain/schemas/accounts";
import type { RequestOptions } from "@/domain/schemas/passkeys";
import { provePasskey } from "@/platform/passkeys";
import { usePasskeyErrorText } from "./usePasskeyErrorText";

async function signInWithPasskey(): Promise<void> {
  const options = await auth.api.json<RequestOptions>("/auth/passkey/options", { method: "POST" });
  const body = { credential: await provePasskey(options), deviceId: await auth.deviceId() };
  await auth.begin(await auth.api.json<SignedIn>("/auth/passkey", { method: "POST", body }));
}

export function usePasskeySignIn(): { signIn(): void; busy: boolean; problem?: string } {
  const errorText = usePasskeyErrorText("signingIn");
  const [state, setState] = useState<{ busy: boolean; problem?: string }>({ busy: false });
  return {
    ...state,
    signIn() {
      setState({ busy: true });
      signInWithPasskey().catch((error: unknown) => setState({ busy: false, problem: errorText(error) }));
    },
  };
}
