import type { SignedIn } from "@/domain/schemas/accounts";
import { createLocks } from "@/offline/locks";
import { observable, type Observable } from "@/offline/observable";
import { decodeStored, encodeStored } from "@/offline/storedValue";
import { pushChannel } from "@/platform/pushChannel";
import { secret } from "@/platform/secret";
import { forgetOpenedFiles } from "@/platform/sharing";
import { createApi } from "./api";
import { connection, deviceId, wakeups, watchDevice } from "./device";
import { readProfile, writeProfile } from "./profile";
import { startSession, type Session } from "./session";
import { openUserStorage } from "./userStorage";

export type AuthState =
  | { status: "starting" }
  /** The device's storage could not be read. That signs nobody out. */
  | { status: "unreadable" }
  | { status: "signedOut" }
  | { status: "signedIn"; session: Session };

type Secret = { token: string; userId: string };

const state = observable<AuthState>({ status: "starting" });
const locks = createLocks();
const inTurn = (change: () => Promise<void>): Promise<void> => locks("auth", change);

function currentSession(): Session | undefined {
  const current = state.get();
  return current.status === "signedIn" ? current.session : undefined;
}

async function readSecret(): Promise<Secret | undefined> {
  const stored = await secret.read();
  return stored ? decodeStored<Secret>(stored) : undefined;
}

async function leave(): Promise<void> {
  const session = currentSession();
  state.set({ status: "signedOut" });
  if (session) await Promise.allSettled([session.stop(), forgetOpenedFiles(), pushChannel.clear()]);
}

/** Ends the session of this token only, so that a late 401 leaves a newer one alone. */
function end(session: Session, { wipe }: { wipe: boolean }): Promise<void> {
  return inTurn(async () => {
    const leaving = currentSession() === session ? leave() : undefined;
    // The token goes last: an app killed halfway hears `account_deleted` again and finishes the wipe.
    if (wipe) await Promise.resolve(leaving).then(session.wipe);
    if ((await readSecret())?.token === session.token) await secret.clear();
    await leaving;
  });
}

/** Makes the session match the stored token. It reads the device only, never the network. */
async function followSecret(): Promise<void> {
  const stored = await readSecret();
  if (stored && stored.token === currentSession()?.token) return;
  if (!stored || currentSession()) await leave();
  if (!stored) return;

  const storage = await openUserStorage(stored.userId);
  const profile = await readProfile(storage.store);
  // iOS keeps the token through a reinstall, which removes everything else.
  if (!profile) return secret.clear().then(leave);

  const onRejected = (code: string): void => void end(session, { wipe: code === "account_deleted" }).catch(String);
  const session = startSession({
    credentials: { token: stored.token, onRejected },
    deviceId: await deviceId(),
    profile,
    storage,
  });
  state.set({ status: "signedIn", session });
}

function restore(): void {
  inTurn(followSecret).catch(() => currentSession() ?? state.set({ status: "unreadable" }));
}

export const auth = {
  state: state as Observable<AuthState>,
  /** For the calls that come before a session. */
  api: createApi(connection),
  deviceId,
  restore,

  /** Call once, when the app starts. */
  launch(): void {
    watchDevice();
    secret.watch(restore);
    wakeups.subscribe(() => state.get().status === "unreadable" && restore());
    restore();
  },

  begin: ({ token, profile }: SignedIn): Promise<void> =>
    inTurn(async () => {
      await writeProfile((await openUserStorage(profile.id)).store, profile);
      await secret.write(encodeStored({ token, userId: profile.id } satisfies Secret));
      await followSecret();
    }),

  /** Keeps downloads and unsent work for this user's next sign-in. */
  async signOut(): Promise<void> {
    const session = currentSession();
    if (!session) return;
    await end(session, { wipe: false });
    void session.api.json("/auth/sign-out", { method: "POST" }).catch(String);
  },

  /** Call once the server has deleted the account. */
  async forgetAccount(): Promise<void> {
    const session = currentSession();
    if (session) await end(session, { wipe: true });
  },
};
