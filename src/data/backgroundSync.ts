import { reportAs } from "@/offline/reportError";
import { inFront } from "@/platform/background/inFront";
import { runNowAndThen } from "@/platform/background/task";
import { auth } from "./auth";
import { alertToNewItems, noteInboxAtStart } from "./inboxAlerts";
import { language } from "./language";
import { launchOnce } from "./launch";

async function syncUnseen(): Promise<void> {
  launchOnce();
  await Promise.all([auth.restored(), language.start()]);
  const session = auth.currentSession();
  if (!session) return;
  await session.sync.syncNow();
  await alertToNewItems(session, () => auth.currentSession() === session && !inFront.get());
}

/** Has the system upload the queue and look into the inbox while the app is closed. Call it as the JavaScript loads. */
export function defineBackgroundSync(): void {
  runNowAndThen("sync", syncUnseen);
  auth.state.subscribe(() => {
    const session = auth.currentSession();
    if (session) noteInboxAtStart(session).catch(reportAs("noting the inbox at the first sign-in"));
  });
}
