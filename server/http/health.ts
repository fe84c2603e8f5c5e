import { setTimeout as sleep } from "node:timers/promises";
import { sql } from "kysely";
import { refuse } from "./errors";
import { noContent, type Routes } from "./routes";

const READY_WITHIN_MS = 2_000;

export const healthRoutes: Routes = (app, { db }) => {
  const open = (summary: string) => ({
    config: { access: "public" as const },
    schema: { summary, response: noContent },
  });

  app.get("/health", open("Show that the server answers"), (_request, reply) => reply.code(204).send());

  app.get("/ready", open("Show that the server and its database answer"), async (_request, reply) => {
    const answered = sql`select 1`.execute(db).catch(() => undefined);
    if (await Promise.race([answered, sleep(READY_WITHIN_MS, undefined, { ref: false })]))
      return reply.code(204).send();
    throw refuse(503, "not_ready");
  });
};
