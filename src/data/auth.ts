import { z } from "zod";
import { tokenSchema, type SignedIn } from "@/domain/schemas/accounts";
import { idSchema } from "@/domain/schemas/fields";
import { createLocks } from "@/offline/locks";
import { observable, type Observable } from "@/offline/observable";
import { reportAs, reportError } from "@/offline/reportError";
import { decodeOrReport, encodeStored } from "@/offline/storedValue";
import { pushChannel } from "@/platform/pushChannel";
import { secretNamed } from "@/platform/secret";
import { forgetOpenedFiles } from "@/platform/sharing";
import { createApi } from "./api";
import { connection, deviceId, wakeups, watchDevice } from "./device";
import { blankProfile, readProfile, writeProfile } from "./profile";
import type { Session } from "./session";
import { loadSignedInCode } from "./signedInCode";
import { signInProgress } from "./signInProgress";
import { endOnServer, queueSignOut, sendQueuedSignOuts } from "./signOuts";
import { settleStoredAccounts } from "./storedAccounts";
import { openUserStorage } from "./userStorage";

export type AuthState =
  | { status: "starting" }
  /** The device's storage could not be read. That signs nobody out. */
  | { status: "unreadable" }
  /** The browser lets this window store nothing. */
  | { status: "blocked" }
  | { status: "signedOut" }
  | { status: "signedIn"; session: Session };

const secret = secretNamed("pal.session");
const secretSchema = z.object({ token: tokenSchema, userId: idSchema });
const BLOCKED_STORAGE = ["SecurityError", "InvalidStateError"];

const state = observable<AuthState>({ status: "starting" });
const suspended = observable(false);
const locks = createLocks();
const inTurn = (change: () => Promise<void>): Promise<void> => locks("auth", change);
/** The token for which the device's other accounts have been, or are being, looked into. */
let settledFor: string | undefined;

function currentSession(): Session | undefined {
  const current = state.get();
  return current.status === "signedIn" ? current.session : undefined;
}

async function readSecret(): Promise<z.infer<typeof secretSchema> | undefined> {
  return decodeOrReport(await secret.read(), secretSchema, "reading the token");
}

async function leave({ keepLink = false } = {}): Promise<void> {
  const session = currentSession();
  if (session && !keepLink) signInProgress.ignoreLinks(true);
  state.set({ status: "signedOut" });
  if (!session) return;
  const steps = [session.stop(), forgetOpenedFiles(), pushChannel.clear()];
  await Promise.all(steps.map((step) => Promise.resolve(step).catch(reportAs("ending a session"))));
}

/** Ends the session of this token only, so that a late 401 leaves a newer one alone. */
function end(session: Session, { wipe = false, keepLink = false } = {}): Promise<void> {
  return inTurn(async () => {
    const leaving = currentSession()?.token === session.token ? leave({ keepLink }) : undefined;
    // The token goes last: an app killed halfway hears `account_deleted` again and finishes the wipe.
    if (wipe) await Promise.resolve(leaving).then(session.wipe);
    if ((await readSecret())?.token === session.token) await secret.clear();
    await leaving;
  });
}

/** Makes the session match the stored token. It reads the device only, never the network. */
async function followSecret(): Promise<void> {
  const [stored, device] = await Promise.all([readSecret(), deviceId()]);
  if (stored && stored.token === currentSession()?.token) return;
  if (!stored || currentSession()) await leave();
  if (!stored) return;

  const { startSession } = await loadSignedInCode();
  const storage = await openUserStorage(stored.userId);
  const profile = await readProfile(storage.store);
  // iOS keeps the token through a reinstall, which removes everything else.
  if (!profile) return secret.clear().then(() => leave());

  function onRejected(code: string): void {
    const wipe = code === "account_deleted";
    if (currentSession() === session) suspended.set(code === "account_suspended");
    // A token that is refused at once was out of date before the link was opened.
    const keepLink = !wipe && !session.profile.confirmed();
    end(session, { wipe, keepLink }).catch(reportAs("ending a refused session"));
  }
  const session = startSession({
    credentials: { token: stored.token, onRejected },
    deviceId: device,
    profile: profile !== "damaged" && profile.id === stored.userId ? profile : blankProfile(stored.userId),
    storage,
  });
  signInProgress.update({ sentTo: undefined });
  suspended.set(false);
  state.set({ status: "signedIn", session });
  settleLater(session);
}

function failedToStart(error: unknown): void {
  reportError(error, "starting a session");
  const blocked = error instanceof Error && BLOCKED_STORAGE.includes(error.name);
  if (!currentSession()) state.set({ status: blocked ? "blocked" : "unreadable" });
}

/** Resolves once the stored token has been followed, or has failed to be. */
const restored = (): Promise<void> => inTurn(followSecret).catch(failedToStart);
const restore = (): void => void restored();

async function reopen(session: Session): Promise<void> {
  if (currentSession() !== session) return;
  state.set({ status: "starting" });
  await session.stop();
  await followSecret();
}

/** For a session that began without it: its sign-in was cut short, or was made by an earlier release. */
function settleLater(session: Session): void {
  if (settledFor === session.token) return;
  settledFor = session.token;
  settleStoredAccounts(session.api, session.userId).then(
    (tookOver) => (tookOver ? inTurn(() => reopen(session)).catch(failedToStart) : undefined),
    (error: unknown) => {
      settledFor = undefined;
      reportError(error, "asking about stored accounts");
    },
  );
}

function catchUp(): void {
  const current = state.get();
  if (current.status === "unreadable") restore();
  if (current.status === "signedIn") settleLater(current.session);
  sendQueuedSignOuts().catch(reportAs("signing out on the server"));
}

export const auth = {
  state: state as Observable<AuthState>,
  /** The last session ended because the school suspended its account. */
  suspended: suspended as Observable<boolean>,
  /** For the calls that come before a session. */
  api: createApi(connection),
  deviceId,
  restore,
  currentSession,
  restored,

  /** Call once, when the app starts. */
  launch(): void {
    watchDevice();
    secret.watch(restore);
    wakeups.subscribe(catchUp);
    inTurn(signInProgress.load).catch(reportAs("reading the sign-in step"));
    restore();
    catchUp();
  },

  begin: ({ token, profile }: SignedIn): Promise<void> =>
    inTurn(async () => {
      await writeProfile((await openUserStorage(profile.id)).store, profile);
      await settleStoredAccounts(createApi(connection, { token, onRejected() {} }), profile.id).then(
        () => (settledFor = token),
        reportAs("asking about stored accounts"),
      );
      await secret.write(encodeStored({ token, userId: profile.id }));
      await followSecret();
    }),

  /** Keeps downloads and unsent work for this user's next sign-in. The server is told as soon as it answers. */
  async signOut(): Promise<void> {
    const session = currentSession();
    if (!session) return;
    await queueSignOut(session.token).catch(reportAs("keeping a sign-out for later"));
    await end(session);
    endOnServer(session.token).catch(reportAs("signing out on the server"));
  },

  /** Call once the server has deleted the account. */
  async forgetAccount(): Promise<void> {
    const session = currentSession();
    if (session) await end(session, { wipe: true });
  },
};
