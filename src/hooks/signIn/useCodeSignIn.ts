import { useEffect } from "react";
import { auth } from "@/data/auth";
import { prefetchSignedInCode } from "@/data/signedInCode";
import { signInProgress } from "@/data/signInProgress";
import { useObservable } from "../useObservable";

/** By then the code field has its icons and fonts, and the link is idle while she looks for the mail. */
const READING_MAIL_MS = 1_500;

export type CodeSignIn = {
  /** The address that a code has been sent to. */
  sentTo: string | undefined;
  sendCode(email: string): Promise<void>;
  submitCode(email: string, code: string): Promise<void>;
  startOver(): void;
};

export function useCodeSignIn(): CodeSignIn {
  useEffect(() => signInProgress.ignoreLinks(false), []);
  const { sentTo } = useObservable(signInProgress);
  useEffect(() => {
    const timer = sentTo && setTimeout(prefetchSignedInCode, READING_MAIL_MS);
    return () => clearTimeout(timer);
  }, [sentTo]);
  return {
    sentTo,
    async sendCode(email) {
      await auth.api.call("POST /auth/start", { body: { email, deviceId: await auth.deviceId() } });
      signInProgress.update({ sentTo: email });
    },
    async submitCode(email, code) {
      const body = { email, code, deviceId: await auth.deviceId() };
      await auth.begin(await auth.api.call("POST /auth/code", { body }));
    },
    startOver: () => signInProgress.update({ sentTo: undefined }),
  };
}
