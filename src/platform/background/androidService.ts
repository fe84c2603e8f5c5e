import { NativeModules, Platform } from "react-native";
import type BackgroundService from "react-native-background-actions";
import { i18n } from "@/i18n";
import { formatBytes, joinDetails } from "@/i18n/format";
import type { Downloads, PackageDownload } from "@/offline/packages";
import { sleep } from "@/offline/packages/timing";
import type { Clock } from "@/offline/ports";
import { reportAs } from "@/offline/reportError";
import { inFront } from "./inFront";

const MINUTE_MS = 60_000;
const REDRAW_MS = 1_000;
/** The service cannot be started again from the background, so it sits out a tunnel. It holds a wake lock, so no more. */
const WAIT_FOR_LINK_MS = 10 * MINUTE_MS;
/** Android 15 ends it after six hours out of sight and tells nobody. A notification drawn after that would stay for good. */
const OUT_OF_SIGHT_MS = 350 * MINUTE_MS;
/** Android can refuse a start without a word, and ends the app if a service is replaced while it is still starting. */
const START_MS = 15_000;

const GOING_ON = ["downloading", "queued", "needsConnection", "needsWifi"] as const;

type Progress = { taskDesc: string; progressBar: { max: number; value: number; indeterminate: boolean } };

/** Undefined when nothing would go on by itself. */
function progressOf(packages: PackageDownload[]): Progress | undefined {
  const status = GOING_ON.find((each) => packages.some((item) => item.status === each));
  if (!status) return undefined;
  const counted = packages.filter((item) => GOING_ON.some((each) => item.status === each));
  const done = counted.reduce((sum, item) => sum + item.doneBytes, 0);
  const total = counted.reduce((sum, item) => sum + item.totalBytes, 0);
  const bytes = total > 0 && i18n.t("downloads.bytesOf", { done: formatBytes(done), total: formatBytes(total) });
  return {
    taskDesc: joinDetails(i18n.t(`downloads.status.${status}`), bytes),
    progressBar: { max: 100, value: Math.floor((100 * done) / (total || 1)), indeterminate: total === 0 },
  };
}

/** Runs a foreground service while there is something to fetch. It keeps the process alive and its timers firing. */
export function withDownloadService(downloads: Downloads, clock: Clock): Downloads {
  if (Platform.OS !== "android" || !NativeModules.RNBackgroundActions) return downloads;
  const life = new AbortController();
  let subscriptions: (() => void)[] = [];
  let startedAt: number | undefined;
  let running: Promise<void> | undefined;

  async function showProgress(service: typeof BackgroundService): Promise<void> {
    let busyAt = clock.monotonic();
    let seenAt = busyAt;
    let shown: string | undefined;
    for (;;) {
      await sleep(clock, REDRAW_MS, life.signal);
      const now = clock.monotonic();
      const progress = progressOf(downloads.state.get().packages);
      if (downloads.busy.get()) busyAt = now;
      else if (!progress || now - busyAt > WAIT_FOR_LINK_MS) return;
      if (inFront.get()) seenAt = now;
      if (life.signal.aborted || now - seenAt > OUT_OF_SIGHT_MS) return;
      if (progress && progress.taskDesc !== shown) await service.updateNotification(progress);
      shown = progress?.taskDesc;
    }
  }

  /** Android calls this once the service is in the foreground. Stopping it any earlier would end the app. */
  async function serve(service: typeof BackgroundService): Promise<void> {
    await showProgress(service).catch(reportAs("showing download progress"));
    await service.stop().catch(reportAs("stopping the download service"));
    running = startedAt = undefined;
    startIfNeeded();
  }

  async function startService(): Promise<void> {
    const { default: service } = await import("react-native-background-actions");
    // The task never settles, or the library would stop whichever service runs by then.
    await service.start(() => new Promise(() => void (running = serve(service))), {
      taskName: "downloads",
      taskTitle: i18n.t("downloads.title"),
      taskDesc: i18n.t("downloads.status.downloading"),
      taskIcon: { name: "stat_sys_download", type: "drawable", package: "android" },
      foregroundServiceType: ["dataSync"],
    });
  }

  function startIfNeeded(): void {
    if (running || life.signal.aborted || !downloads.busy.get() || !inFront.get()) return;
    if (startedAt !== undefined && clock.monotonic() - startedAt < START_MS) return;
    startedAt = clock.monotonic();
    startService().catch(reportAs("starting the download service"));
  }

  return {
    ...downloads,
    start() {
      subscriptions = [downloads.busy.subscribe(startIfNeeded), inFront.subscribe(startIfNeeded)];
      downloads.start();
    },
    async stop() {
      life.abort();
      for (const end of subscriptions) end();
      await Promise.all([downloads.stop(), running]);
    },
  };
}
