import type { AddressInfo } from "node:net";
import { buildApp } from "./app";
import type { App } from "./http/routes";
import { openSchool, type School, type SchoolPorts } from "./school";
import type { Settings } from "./settings";

export type RunningServer = { school: School; app: App; port: number; close(): Promise<void> };

export async function startServer(settings: Settings, ports: SchoolPorts = {}): Promise<RunningServer> {
  const school = await openSchool(settings, ports);
  const app = await buildApp(school);
  await app.listen({ host: settings.HOST, port: settings.PORT });
  const { port } = app.server.address() as AddressInfo;
  school.publicUrl ||= `http://localhost:${port}`;
  return {
    school,
    app,
    port,
    async close() {
      await app.close();
      await school.db.destroy();
    },
  };
}
