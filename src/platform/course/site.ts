import { Directory, File, FileMode, Paths } from "expo-file-system";
import { Platform, TurboModuleRegistry } from "react-native";
import { HOST_FILE } from "@/domain/coursePlayer";
import type { MediaFile } from "@/domain/schemas/media";
import { CancelledError } from "@/offline/connection";
import { partialName, storedName, sumBytes } from "@/offline/packages/manifest";
import { reportAs } from "@/offline/reportError";
import { random } from "../crypto";
import { framePage, PHONE_RELAY } from "./framePage";
import { ERROR_PAGES, FRAME_FILE, lighttpdConfig } from "./lighttpdConfig";
import { CourseError, type OpenSite, type SiteRequest, type StorePlayer } from "./types";

const PLAYER_FOLDER = "course-player";
const FETCHES_AT_ONCE = 6;
const LOOPBACK = "127.0.0.1";
/** Below the ports that the systems hand out, and above those that browsers refuse. */
const [FIRST_PORT, PORTS] = [11_000, 9_000];

const pathOf = (uri: string): string => decodeURIComponent(uri.replace(/^file:\/\/|\/$/g, ""));
const folderOf = (uri: string): string => pathOf(new File(uri).parentDirectory.uri);

/** Importing the library throws where its native half is missing, as in Expo Go. */
function needServer(): void {
  if (!TurboModuleRegistry.get("ReactNativeStaticServer")) throw new CourseError("noServer");
}

/** What is kept is the files' ETag. */
export const storePlayer: StorePlayer = async ({ api, files }, kept) => {
  needServer();
  const changed = await api.callIfChanged("GET /course-player/files", kept);
  for (const [name, text] of changed ? [...Object.entries(changed.body), ...ERROR_PAGES] : []) {
    if (/^[\w-]+\.\w+$/.test(name)) await files.write(`${PLAYER_FOLDER}/${name}`, new TextEncoder().encode(text));
  }
  return (changed ? changed.etag : kept) ?? "";
};

/** lighttpd serves only files, so a course that is not downloaded goes to the cache, where it replaces the last one. */
async function fetchMembers({ members, signal, onProgress }: SiteRequest): Promise<string> {
  const folder = new Directory(Paths.cache, "course");
  folder.create({ idempotent: true });
  const missing = new Map(members.list.map((file) => [storedName(file), file]));
  for (const entry of folder.list()) if (!missing.delete(entry.name)) entry.delete();
  const [queue, allBytes] = [[...missing], sumBytes(missing)];
  let arrivedBytes = 0;

  async function fetchOne(name: string, file: MediaFile): Promise<void> {
    const part = new File(folder, partialName(name));
    part.create();
    const handle = part.open(FileMode.ReadWrite);
    function take(bytes: Uint8Array): void {
      if (signal.aborted) throw new CancelledError();
      handle.writeBytes(bytes);
      onProgress(Math.floor((100 * (arrivedBytes += bytes.length)) / allBytes));
    }
    await members.source.read(file, { start: 0, end: file.sizeBytes }, take).finally(() => handle.close());
    await part.move(new File(folder, name));
  }

  async function work(): Promise<void> {
    for (let next = queue.pop(); next; next = queue.pop()) await fetchOne(...next);
  }
  // All are waited for, so that none writes to the folder during the next launch.
  const outcomes = await Promise.allSettled(Array.from({ length: FETCHES_AT_ONCE }, work));
  for (const outcome of outcomes) if (outcome.status === "rejected") throw outcome.reason;
  return pathOf(folder.uri);
}

/** The library runs one server at a time, so each launch waits for the end of the one before. */
let ended: Promise<unknown> = Promise.resolve();

/** A web view cannot intercept requests, so a course is served on loopback, straight from its stored files. */
export const openSite: OpenSite = ({ files }, _kept, request) => {
  const { members, signal } = request;
  const aborted = new Promise((resolve) =>
    signal.aborted ? resolve(null) : signal.addEventListener("abort", resolve),
  );
  const launch = random.uuid();
  const port = FIRST_PORT + Math.floor(random.fraction() * PORTS);
  // Not a page given as text: Chromium lets only a page that came from loopback frame loopback.
  const frameSocket = `${LOOPBACK}:${port + 1}`;
  const started = ended.then(async () => {
    needServer();
    const { default: StaticServer } = await import("@dr.pogodin/react-native-static-server");
    const page = framePage(`http://${LOOPBACK}:${port}/${launch}/${HOST_FILE}`, PHONE_RELAY);
    await files.write(`${PLAYER_FOLDER}/${FRAME_FILE}`, new TextEncoder().encode(page));
    const playerFolder = folderOf((await files.address(`${PLAYER_FOLDER}/${FRAME_FILE}`, "text/html")).uri);
    const mainUri = await members.source.storedUri?.(members.main);
    const server = new StaticServer({
      hostname: LOOPBACK,
      port,
      fileDir: mainUri ? folderOf(mainUri) : await fetchMembers(request),
      extraConfig: lighttpdConfig({ launch, members: members.list, playerFolder, frameSocket }),
      // iOS takes a suspended app's socket away. The library then listens again, on the same port.
      stopInBackground: Platform.OS === "ios",
    });
    await server.start();
    return server;
  });
  ended = started.then(
    (server) => aborted.then(() => server.stop()).catch(reportAs("stopping a course's server")),
    () => undefined,
  );
  return started.then(() => `http://${frameSocket}/${launch}/`);
};
