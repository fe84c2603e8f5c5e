import type { Href } from "expo-router";
import { z } from "zod";
import { observable } from "@/offline/observable";
import { reportAs } from "@/offline/reportError";
import { decodeOrReport, encodeStored } from "@/offline/storedValue";
import { systemClock } from "@/offline/systemClock";
import { tabStore } from "@/platform/tabStore";

const KEY = "pal.signing-in";
const KEPT_MS = 30 * 60_000;

const progressSchema = z.object({
  /** The address that a code has been sent to. */
  sentTo: z.string().optional(),
  /** The screen that was opened before signing in. */
  link: z.string().regex(/^\/\w/).optional(),
});
type Progress = z.infer<typeof progressSchema>;

const current = observable<Progress>({});
let ignoringLinks = false;

function update(change: Progress): void {
  const progress = { ...current.get(), ...change };
  if (progress.sentTo === current.get().sentTo && progress.link === current.get().link) return;
  current.set(progress);
  const text = encodeStored({ ...progress, at: systemClock.now() });
  const writing = progress.sentTo || progress.link ? tabStore.set(KEY, text) : tabStore.remove(KEY);
  writing.catch(reportAs("keeping the sign-in step"));
}

/** How far signing in has come, kept while she fetches the code from her mail. */
export const signInProgress = {
  get: current.get,
  subscribe: current.subscribe,
  update,
  /** Where signing in leads. A link that is no screen ends on "There is no such page". */
  destination: (): Href => (current.get().link ?? "/") as Href,

  async load(): Promise<void> {
    const schema = progressSchema.extend({ at: z.number() });
    const stored = decodeOrReport(await tabStore.get(KEY), schema, "reading the sign-in step");
    if (stored && Math.abs(systemClock.now() - stored.at) < KEPT_MS) current.set(stored);
    else if (stored) await tabStore.remove(KEY);
  },

  rememberLink(link: string): void {
    if (!ignoringLinks && /^\/(?!sign-in|onboarding)\w/.test(link)) update({ link });
  },

  /** From the end of a session until Sign-in shows: the screen that she was on is no link for the next person. */
  ignoreLinks(ignoring: boolean): void {
    ignoringLinks = ignoring;
    if (ignoring) update({ link: undefined });
  },
};
