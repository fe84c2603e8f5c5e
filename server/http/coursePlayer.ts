import { readFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { courseOriginSchema, playerFilesSchema, type PlayerFiles } from "@/domain/schemas/coursePlayer";
import { sendCached, toCachedReply, type CachedReply } from "./cachedReply";
import { refuse } from "./errors";
import type { Routes } from "./routes";

/** It lies two folders up both from this file and from the bundle in `dist/server`. */
export const BUILT_PLAYER = fileURLToPath(new URL("../../dist/server/course-player.json", import.meta.url));

export type BuiltPlayer = { files: PlayerFiles; worker: string };

let built: BuiltPlayer | undefined;

export async function builtPlayer(): Promise<BuiltPlayer> {
  return (built ??= JSON.parse(await readFile(BUILT_PLAYER, "utf8")) as BuiltPlayer);
}

export const coursePlayerRoutes: Routes = (app, school) => {
  const config = { access: "public" } as const;
  let files: CachedReply | undefined;

  app.get(
    "/course-player/origin",
    {
      config,
      schema: { summary: "Learn where a browser plays packaged courses", response: { 200: courseOriginSchema } },
    },
    () => ({ origin: school.settings.CONTENT_URL, port: school.contentPort }),
  );

  app.get(
    "/course-player/files",
    { config, schema: { summary: "Read the player that a phone keeps", response: { 200: playerFilesSchema } } },
    async (request, reply) => {
      const player = await builtPlayer().catch(() => Promise.reject(refuse(404, "not_built")));
      return sendCached(request, reply, (files ??= toCachedReply(player.files)));
    },
  );
};
