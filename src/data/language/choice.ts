import { z } from "zod";
import { reportAs } from "@/offline/reportError";
import { decodeOrReport, encodeStored } from "@/offline/storedValue";
import type { Session } from "../session";
import { language } from "./index";

/** A choice that the school has yet to hear of. It outranks the profile, also after a restart or a Sign out. */
const UNSENT = "language-unsent";

async function readUnsent({ store }: Session): Promise<string | null | undefined> {
  return decodeOrReport(await store.get(UNSENT), z.string().nullable(), "reading the chosen language");
}

/** One at a time, so that the last choice is also the last to arrive. */
function send(session: Session): Promise<void> {
  const { store, profile } = session;
  return store.exclusive(`${UNSENT}/sending`, async () => {
    const unsent = await readUnsent(session);
    if (unsent === undefined) return;
    await profile.save({ language: unsent });
    await store.exclusive(UNSENT, async () => {
      if ((await readUnsent(session)) === unsent) await store.remove(UNSENT);
    });
  });
}

/** Shows the language of this session's user. */
export async function showChoice(session: Session): Promise<void> {
  const unsent = await session.store.exclusive(UNSENT, () => readUnsent(session));
  await language.use(unsent === undefined ? (session.profile.get().language ?? null) : unsent);
}

export function sendChoice(session: Session): void {
  send(session).catch(reportAs("sending the chosen language"));
}

/** Takes effect at once, offline too, and reaches the profile when the school answers. */
export async function chooseForUser(session: Session, tag: string | null): Promise<void> {
  await session.store.exclusive(UNSENT, () => session.store.set(UNSENT, encodeStored(tag)));
  sendChoice(session);
  await language.use(tag);
}
