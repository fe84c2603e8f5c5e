import type { Server } from "node:http";
import type { AddressInfo } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";
import { buildApp } from "./app";
import { startConversions, type Conversions } from "./jobs/conversions";
import { startHousekeeping, type Housekeeping } from "./jobs/housekeeping";
import { listenForCourses } from "./http/courseOrigin";
import type { App } from "./http/routes";
import { createScheduler, type Scheduler } from "./jobs/scheduler";
import { openSchool, type SchoolPorts } from "./openSchool";
import type { School } from "./school";
import { SettingError, type Settings } from "./settings";

export type RunningServer = {
  school: School;
  app: App;
  scheduler: Scheduler;
  conversions: Conversions;
  port: number;
  /** Takes no new request, and gives those in progress `graceMs` to finish. */
  close(graceMs?: number): Promise<void>;
};

/** After an upgrade, housekeeping has stored files to check. A small school waits for that, a large one does not. */
const FIRST_ROUND_MS = 10_000;

/** Beyond the backlog, a crowd of reconnecting devices waits in the network, where it cannot be told to come back. */
const BACKLOG = 4_096;

/** Passkeys work on `localhost`, and on no IP address. */
function servedAddress(host: string, port: number): string {
  if (["127.0.0.1", "::1", "0.0.0.0", "::"].includes(host)) return `http://localhost:${port}`;
  return `http://${host.includes(":") ? `[${host}]` : host}:${port}`;
}

async function listen(app: App, { HOST, PORT }: Settings): Promise<number> {
  await app.ready();
  await app.listen({ host: HOST, port: PORT, backlog: BACKLOG }).catch((error: NodeJS.ErrnoException) => {
    if (error.code === "EADDRINUSE")
      throw new SettingError(`PORT ${PORT} is in use. Stop what uses it, or set another PORT.`);
    if (error.code === "EACCES") throw new SettingError(`PORT ${PORT} needs privileges. Set a PORT above 1023.`);
    throw new SettingError(`HOST must be an address of this computer (${error.message}).`);
  });
  return (app.server.address() as AddressInfo).port;
}

async function closeApp(app: App, graceMs: number): Promise<void> {
  const deadline = performance.now() + graceMs;
  const timer = setInterval(
    () => (performance.now() < deadline ? app.server.closeIdleConnections() : app.server.closeAllConnections()),
    10,
  );
  if (graceMs === 0) app.server.closeAllConnections();
  await app.close().finally(() => clearInterval(timer));
}

export async function startServer(settings: Settings, ports: SchoolPorts = {}): Promise<RunningServer> {
  const school = await openSchool(settings, ports);
  let app: App | undefined;
  let housekeeping: Housekeeping | undefined;
  try {
    app = await buildApp(school);
    housekeeping = startHousekeeping(school, app.log);
    await Promise.race([housekeeping.done(), sleep(FIRST_ROUND_MS, undefined, { ref: false })]);
    const port = await listen(app, settings);
    return running(school, app, housekeeping, port, await listenForCourses(settings, port));
  } catch (error) {
    await Promise.all([app?.close(), housekeeping?.stop()]);
    await school.db.destroy();
    throw error;
  }
}

function running(school: School, app: App, housekeeping: Housekeeping, port: number, courses?: Server): RunningServer {
  school.contentPort = (courses?.address() as AddressInfo | undefined)?.port;
  school.publicUrl ||= servedAddress(school.settings.HOST, port);
  const scheduler = createScheduler(school, app.log);
  scheduler.start();
  const conversions = startConversions(school, app.log);
  let closing: Promise<void> | undefined;

  async function shutDown(graceMs: number): Promise<void> {
    courses?.close().closeAllConnections();
    await Promise.all([closeApp(app, graceMs), scheduler.stop(), conversions.stop(), housekeeping.stop()]);
    await school.db.destroy();
  }
  return { school, app, scheduler, conversions, port, close: (graceMs = 0) => (closing ??= shutDown(graceMs)) };
}
