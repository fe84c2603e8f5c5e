import { hash, randomUUID } from "node:crypto";
import { mkdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { availableParallelism } from "node:os";
import { dirname, join } from "node:path";
import { isWholePdf } from "@/domain/pdf";
import { isDiskFull } from "../db/failures";
import { prepared } from "../db/prepared";
import type { Row } from "../db/tables";
import type { Caller } from "../http/caller";
import { forbidden, found, notFound } from "../http/errors";
import type { ServedFile } from "../media/servedFile";
import type { School } from "../school";
import { createPool } from "../workers/pool";
import type * as pdf from "./pdf";

type Pdf = Pick<ServedFile, "source"> & { bytes: Buffer };

/** A deadline day's worth may wait. One thread draws that many in half a minute, so only large servers get two. */
const inWorker = createPool<typeof pdf>("certificates", availableParallelism() > 4 ? 2 : 1, 2_000);

const folderOf = (school: School, userId: string): string => join(school.mediaDir, "certificates", userId);

/** The files are only a cache of the rows, so removing them early loses nothing. */
export function removeCertificateFiles(school: School, userId: string): Promise<void> {
  return rm(folderOf(school, userId), { recursive: true, force: true, maxRetries: 3 });
}

const findById = prepared((db, { id }: { id: string }) =>
  db.selectFrom("certificates").selectAll().where("id", "=", id),
);

async function findRow(school: School, id: string): Promise<Row<"certificates"> | undefined> {
  return (await findById(school.db, { id }))[0];
}

/** Instances may do this at the same moment: each renames its own draft, and all have the same bytes. */
async function cache(file: string, bytes: Buffer): Promise<void> {
  const draft = `${file}.${randomUUID()}`;
  await mkdir(dirname(file), { recursive: true });
  try {
    await writeFile(draft, bytes);
    await rename(draft, file);
  } catch (error) {
    await rm(draft, { force: true });
    throw error;
  }
}

async function render(school: School, certificate: Row<"certificates">, file: string): Promise<Pdf> {
  const text = { ...certificate, schoolName: school.settings.SCHOOL_NAME };
  const bytes = Buffer.from(await inWorker("renderCertificate", text));
  const source = await cache(file, bytes).then(
    () => file,
    (error: unknown) => (isDiskFull(error) ? bytes : Promise.reject(error)),
  );
  if (await findRow(school, certificate.id)) return { bytes, source };
  // The account was deleted meanwhile.
  await removeCertificateFiles(school, certificate.userId);
  throw notFound("file");
}

/** Answers `GET /media/certificates/...`. `path` starts with "certificates/". */
export async function findCertificateFile(school: School, caller: Caller, path: string): Promise<ServedFile> {
  const id = found(/^certificates\/([\w-]+)\.pdf$/.exec(path)?.[1], "file");
  const certificate = found(await findRow(school, id), "file");
  if (certificate.userId !== caller.userId && caller.role !== "admin") throw forbidden();

  const file = join(folderOf(school, certificate.userId), `${id}.pdf`);
  const kept = await readFile(file).catch(() => undefined);
  // A power cut can leave a renamed file short.
  const { bytes, source } =
    kept && isWholePdf(kept) ? { bytes: kept, source: file } : await render(school, certificate, file);
  return { source, name: `${certificate.serial}.pdf`, mime: "application/pdf", etag: hash("sha256", bytes) };
}
