import { useState } from "react";
import { auth } from "@/data/auth";
import { provePasskey } from "@/platform/passkeys";
import { usePasskeyErrorText } from "./usePasskeyErrorText";

async function signInWithPasskey(): Promise<void> {
  const options = await auth.api.call("POST /auth/passkey/options");
  const body = { credential: await provePasskey(options), deviceId: await auth.deviceId() };
  await auth.begin(await auth.api.call("POST /auth/passkey", { body }));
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
