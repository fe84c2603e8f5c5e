import { readFile } from "node:fs/promises";
import { join } from "node:path";
import type { AuthoredProgram, LessonInput } from "@/domain/schemas/authoring";
import type { Page } from "@/domain/schemas/fields";
import type { MediaFile } from "@/domain/schemas/media";
import type { RunningServer } from "../server/main";
import type { DemoLesson, DemoProgram } from "./content";
import { asOffice, type Call } from "./office";
import { deadline, event, programs, threads } from "./school";

type Titled = { id: string; title: string };

const UNFINISHED = { name: "demo", value: "unfinished" };

/**
 * Fills a school that has no programs, and leaves any other alone. A load that was interrupted is finished
 * by the next call. Gives true when it loaded something.
 */
export async function loadDemoSchool(server: RunningServer): Promise<boolean> {
  const { db } = server.school;
  const unfinished = await db.selectFrom("facts").select("name").where("name", "=", UNFINISHED.name).executeTakeFirst();
  if (!unfinished) {
    if (await db.selectFrom("programs").select("id").limit(1).executeTakeFirst()) return false;
    await db.insertInto("facts").values(UNFINISHED).execute();
  }

  await asOffice(server, async (call) => {
    const programIds = new Map<DemoProgram | undefined, string>();
    for (const program of programs) programIds.set(program, await loadProgram(call, program, server.school.now()));

    const areaIds = [...new Set(programs.flatMap((program) => program.areaIds))];
    await ensureListed(call, "/admin/events", {
      title: event.title,
      startsAt: dateOf(event, server.school.now()),
      areaIds,
    });

    const forums = await call<Page<{ id: string; programId?: string | null }>>("GET", "/forums");
    for (const { program, ...thread } of threads) {
      const forum = forums.items.find(({ programId }) => (programId ?? undefined) === programIds.get(program));
      await ensureListed(call, `/forums/${forum?.id}/threads`, thread);
    }
  });

  await db.deleteFrom("facts").where("name", "=", UNFINISHED.name).execute();
  return true;
}

async function loadProgram(call: Call, demo: DemoProgram, now: number): Promise<string> {
  const { modules, ...details } = demo;
  const { id } = await ensureListed(call, "/admin/programs", details);
  const path = `/admin/programs/${id}`;
  const held = await call<AuthoredProgram>("GET", path);

  for (const { title, lessons } of modules) {
    const module = titled(held.modules, title) ?? (await call<Titled>("POST", `${path}/modules`, { title }));
    for (const lesson of lessons.filter((wanted) => !titled(held.lessons, wanted.title))) {
      await call("POST", `/admin/modules/${module.id}/lessons`, await withUploads(call, lesson));
    }
  }
  if (deadline.program === demo && !titled(held.assignments, deadline.title)) {
    await call("POST", `${path}/assignments`, { title: deadline.title, dueAt: dateOf(deadline, now) });
  }
  await call("PATCH", path, { status: "published" });
  return id;
}

function titled(items: Titled[], title: string): Titled | undefined {
  return items.find((item) => item.title === title);
}

/** Adds the item to the list at `path`, unless an earlier, interrupted load already has. */
async function ensureListed<Item extends { title: string }>(call: Call, path: string, item: Item): Promise<Titled> {
  const { items } = await call<Page<Titled>>("GET", path);
  return titled(items, item.title) ?? call("POST", path, item);
}

async function withUploads(call: Call, { media, captions, attachments, ...lesson }: DemoLesson): Promise<LessonInput> {
  async function upload(name: string, text?: string): Promise<string> {
    const form = new FormData();
    form.set("file", new Blob([text ?? (await readFile(join("demo", "media", name)))]), name);
    return (await call<MediaFile>("POST", "/media?purpose=lesson", form)).path;
  }
  return {
    ...lesson,
    mediaPath: media && (await upload(media)),
    captions: captions ? [{ language: "en", path: await upload("English.vtt", captions) }] : undefined,
    attachmentPaths: attachments && (await Promise.all(attachments.map((name) => upload(name)))),
  };
}

/** At that hour in the server's time zone. */
function dateOf({ inDays, hour }: { inDays: number; hour: number }, now: number): string {
  const today = new Date(now);
  return new Date(today.getFullYear(), today.getMonth(), today.getDate() + inDays, hour).toISOString();
}
