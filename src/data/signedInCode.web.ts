import { backoffMs } from "@/offline/backoff";
import { observable } from "@/offline/observable";
import { reportAs, reportError } from "@/offline/reportError";
import { systemClock } from "@/offline/systemClock";
import { random } from "@/platform/crypto";

const fetchCode = () => import("../../web/signedIn");
type SignedInCode = Awaited<ReturnType<typeof fetchCode>>;

export const signedInCode = observable<SignedInCode | undefined>(undefined);
/** A session waits for code that did not arrive. */
export const signedInCodeStalled = observable(false);

/** Tries until it arrives, because by now her sign-in code is spent. */
export async function loadSignedInCode(): Promise<SignedInCode> {
  for (let failures = 1; ; failures += 1) {
    try {
      const code = await fetchCode();
      signedInCode.set(code);
      return code;
    } catch (error) {
      reportError(error, "loading the app");
      signedInCodeStalled.set(true);
      await new Promise<void>((resume) => systemClock.after(backoffMs(failures, random), resume));
    }
  }
}

export function prefetchSignedInCode(): void {
  fetchCode().catch(reportAs("loading the app early"));
}
