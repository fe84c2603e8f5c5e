import type { QueryClient } from "@tanstack/react-query";
import type { Profile } from "@/domain/schemas/accounts";
import type { Api } from "@/offline/connection";
import type { Downloads } from "@/offline/packages";
import { reportAs } from "@/offline/reportError";
import { createSyncEngine, lessonStateOf, type SyncEngine } from "@/offline/sync";
import { recoverTimeSpent } from "@/offline/sync/timeSpent";
import { systemClock as clock } from "@/offline/systemClock";
import { createDeviceDownloads } from "@/platform/background/downloads";
import { random, sha256 } from "@/platform/crypto";
import { createApi, type Credentials } from "./api";
import { keepAppOffline } from "./appFiles";
import { createCoursePlayer, type CoursePlayer } from "./coursePlayer";
import { cellular, connection, wakeups } from "./device";
import { nextLessonsFrom } from "./nextLessons";
import { keepProfile, type KeptProfile } from "./profile";
import { createQueryClient } from "./queries";
import type { UserStorage } from "./userStorage";

/** One user's time on this device with one token. Nothing in it outlives Sign out but what it stored. */
export type Session = UserStorage & {
  userId: string;
  serverUrl: string;
  token: string;
  api: Api;
  profile: KeptProfile;
  sync: SyncEngine;
  downloads: Downloads;
  coursePlayer: CoursePlayer;
  queries: QueryClient;
  stop(): Promise<void>;
};

export type SessionStart = { credentials: Credentials; deviceId: string; profile: Profile; storage: UserStorage };

export function startSession({ credentials, deviceId, profile: knownProfile, storage }: SessionStart): Session {
  const { store, files } = storage;
  const userId = knownProfile.id;
  const api = createApi(connection, credentials);
  const profile = keepProfile(knownProfile, api, store);
  const queries = createQueryClient();
  const sync = createSyncEngine({ deviceId, api, store, clock, random });
  const coursePlayer = createCoursePlayer(api, storage);
  const downloads = createDeviceDownloads({
    token: credentials.token,
    folder: storage.folder,
    api,
    store,
    files,
    hash: sha256,
    clock,
    random,
    cellular,
    keepCoursePlayer: coursePlayer.keep,
    nextLessons: nextLessonsFrom(sync.state),
    isLessonCompleted: (lessonId) => lessonStateOf(sync.state.get(), lessonId) === "completed",
  });

  // A role decides what may be read, and interests what is recommended.
  const stopFollowing = profile.subscribe(() => void queries.invalidateQueries());
  const stopWaking = wakeups.subscribe(() => {
    void profile.refresh();
    void sync.syncNow();
    coursePlayer.doubt();
    void downloads.refresh();
    void queries.invalidateQueries();
  });

  sync
    .start()
    .then(() => recoverTimeSpent({ store, sync }))
    .catch(reportAs("recovering time spent"));
  void downloads.start();
  // Not before a session, so that Sign-in has a weak link to itself.
  keepAppOffline();

  return {
    ...storage,
    userId,
    serverUrl: connection.serverUrl,
    token: credentials.token,
    api,
    profile,
    sync,
    downloads,
    coursePlayer,
    queries,
    async stop() {
      stopWaking();
      stopFollowing();
      coursePlayer.doubt();
      queries.clear();
      await Promise.all([sync.stop(), downloads.stop()]);
    },
  };
}
