import { HOST_FILE, WITH_WORKER, type FromHost } from "@/domain/coursePlayer";
import type { CourseOrigin } from "@/domain/schemas/coursePlayer";
import { createHostFrame } from "./hostFrame.web";
import { CourseError, type OpenSite, type StorePlayer } from "./types";

/** A port that a firewall drops would keep the frame loading for minutes. */
const PATIENCE_MS = 20_000;

const hostUrlAt = (origin: string): string => `${origin}/${crypto.randomUUID()}/${HOST_FILE}${WITH_WORKER}`;

/** Under the app's own host name, because `127.0.0.1` beside `localhost` is another site, and gets no service worker. */
function originOf({ origin, port }: CourseOrigin): string {
  const chosen = origin ?? (port && location.protocol === "http:" ? `http://${location.hostname}:${port}` : undefined);
  if (!chosen || chosen === location.origin) throw new CourseError("noOrigin");
  return chosen;
}

/** Loading the host page once installs its service worker. What is kept is the origin. */
export const storePlayer: StorePlayer = async ({ api }) => {
  if (!navigator.serviceWorker) throw new CourseError("noWorker");
  const origin = originOf(await api.call("GET /course-player/origin"));
  const { frame, connected } = createHostFrame(hostUrlAt(origin), "");
  document.body.append(Object.assign(frame, { hidden: true }));
  const outcome = await new Promise<FromHost["type"] | null>((resolve) => {
    setTimeout(resolve, PATIENCE_MS, null);
    void connected.then((port) => {
      if (port) port.onmessage = ({ data }: MessageEvent<FromHost>) => resolve(data.type);
      else resolve(null);
    });
  });
  frame.remove();
  if (outcome !== "ready") throw new CourseError(outcome === "failed" ? "noWorker" : "notLoaded");
  return origin;
};

export const openSite: OpenSite = async (_ports, origin) => hostUrlAt(origin);
