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
import { readLogo } from "../identity/settings";
import type { ServedFile } from "../media/servedFile";
import type { School } from "../school";
import { createPool } from "../workers/pool";
import { editionOf, readLetterhead, type Letterhead } from "./edition";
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

async function render(school: School, row: Row<"certificates">, letterhead: Letterhead, file: string): Promise<Pdf> {
  const { logoId } = letterhead.settings;
  const logo = logoId && (await readLogo(school.db));
  if (logoId !== (logo && hash("sha256", logo))) throw notFound("edition");
  const { text } = editionOf(row, letterhead);
  const bytes = Buffer.from(await inWorker("renderCertificate", text, letterhead.wording, logo));
  const source = await cache(file, bytes).then(
    () => file,
    (error: unknown) => (isDiskFull(error) ? bytes : Promise.reject(error)),
  );
  if (await findRow(school, row.id)) return { bytes, source };
  // The account was deleted meanwhile.
  await removeCertificateFiles(school, row.userId);
  throw notFound("file");
}

async function readKept(file: string): Promise<Pdf | undefined> {
  const bytes = await readFile(file).catch(() => undefined);
  // A power cut can leave a renamed file short.
  return bytes && isWholePdf(bytes) ? { bytes, source: file } : undefined;
}

/**
 * Answers `GET /media/certificates/...`. Only today's edition is ever drawn. An earlier one is given for as long as its
 * file is kept, unless the certificate is revoked. A name without an edition is one that release 0.1.0 gave out.
 */
export async function findCertificateFile(school: School, caller: Caller, path: string): Promise<ServedFile> {
  const [, name = "", id = "", language] = /^certificates\/(([\w-]+)(?:\.([\w-]+)\.\w+)?\.pdf)$/.exec(path) ?? [];
  const row = found(await findRow(school, id), "file");
  if (row.userId !== caller.userId && caller.role !== "admin") throw forbidden();

  const file = join(folderOf(school, row.userId), name);
  const kept = await readKept(file);
  const isValid = row.revokedAt === null;
  async function current(): Promise<Pdf> {
    const letterhead = await readLetterhead(school, { chosen: language });
    if (language ? name !== editionOf(row, letterhead).name : !isValid) throw notFound("edition");
    return kept ?? render(school, row, letterhead, file);
  }
  const { bytes, source } = kept && isValid ? kept : await current();
  return { source, name: `${row.serial}.pdf`, mime: "application/pdf", etag: hash("sha256", bytes) };
}
