import { createPause } from "@/domain/pause";
import { ENTRY_HASH_CHARS, packageIndexSchema } from "@/domain/schemas/packageIndex";
import { ServerError, type CallOptions, type Tagged } from "../connection";
import type { Engine } from "./engine";
import { toJsonFile } from "./folder";
import type { Manifest } from "./manifest";
import type { PackageRequest } from "./records";

/** More changed lessons than can be asked for at once come sooner in the whole manifest. */
const FEW_LESSONS = 5;

/** The manifest that an index stands for, from the entries held and the few others. Null if that cannot be made. */
async function fillIndex(engine: Engine, held: Manifest, body: unknown, options: CallOptions): Promise<object | null> {
  const { data: index } = packageIndexSchema.safeParse(body);
  if (!index) return null;
  const entries = new Map<string, unknown>();
  async function note(lesson: unknown): Promise<void> {
    entries.set((await toJsonFile(lesson, engine.hash)).name.slice(0, ENTRY_HASH_CHARS), lesson);
  }
  const lacking = (): typeof index.lessons => index.lessons.filter(({ hash }) => !entries.has(hash));

  const pause = createPause();
  for (const { full } of held.lessons) await note(full.lesson).then(pause);
  if (lacking().length > FEW_LESSONS) return null;
  try {
    await Promise.all(
      lacking().map(({ id }) => engine.api.call("GET /lessons/{id}", { params: { id }, ...options }).then(note)),
    );
  } catch (error) {
    if (!(error instanceof ServerError && error.status === 404)) throw error;
  }
  // A lesson may have been edited or deleted since the index was made.
  return lacking().length > 0 ? null : { ...index, lessons: index.lessons.map(({ hash }) => entries.get(hash)) };
}

/** The server's manifest, for as few bytes as the one on the device allows. Null if that one is still the newest. */
export async function newerManifest(
  engine: Engine,
  { programId, etag }: PackageRequest,
  options: CallOptions,
): Promise<Tagged<unknown> | null> {
  const call = { params: { id: programId }, ...options };
  const held = engine.storage.contents.manifests.get(programId);
  if (held && etag) {
    const index = await engine.api.callIfChanged("GET /programs/{id}/package/index", etag, call);
    if (!index) return null;
    const body = await fillIndex(engine, held, index.body, options);
    if (body) return { body, etag: index.etag };
  }
  return (await engine.api.callIfChanged("GET /programs/{id}/package", undefined, call)) ?? { body: null, etag };
}
