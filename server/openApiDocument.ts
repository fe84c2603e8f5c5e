import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { buildApp } from "./app";
import { openSchool } from "./openSchool";
import { readSettings } from "./settings";

/** Routes need a school to be registered on, so they get an empty one. */
export async function openApiDocument(): Promise<object> {
  const folder = await mkdtemp(join(tmpdir(), "pal-"));
  const school = await openSchool(readSettings({ DATA_DIR: folder }));
  const app = await buildApp(school);
  await app.ready();
  const document = app.swagger();
  await app.close();
  await school.db.destroy();
  await rm(folder, { recursive: true });
  return document;
}
