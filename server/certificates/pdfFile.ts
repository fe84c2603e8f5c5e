import { hash, randomUUID } from "node:crypto";
import { mkdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { isWholePdf } from "@/domain/pdf";
import type { Row } from "../db/tables";
import type { Caller } from "../http/caller";
import { forbidden, found, notFound } from "../http/errors";
import type { ServedFile } from "../media/servedFile";
import type { School } from "../school";

const folderOf = (school: School, userId: string): string => join(school.mediaDir, "certificates", userId);

/** The files are only a cache of the rows, so removing them early loses nothing. */
export function removeCertificateFiles(school: School, userId: string): Promise<void> {
  return rm(folderOf(school, userId), { recursive: true, force: true, maxRetries: 3 });
}

function findRow(school: School, id: string): Promise<Row<"certificates"> | undefined> {
  return school.db.selectFrom("certificates").selectAll().where("id", "=", id).executeTakeFirst();
}

/** Instances may do this at the same moment: each renames its own draft, and all have the same bytes. */
async function renderTo(file: string, school: School, certificate: Row<"certificates">): Promise<Buffer> {
  const { renderCertificate } = await import("./pdf");
  const bytes = await renderCertificate({ ...certificate, schoolName: school.settings.SCHOOL_NAME });
  const draft = `${file}.${randomUUID()}`;
  await mkdir(dirname(file), { recursive: true });
  try {
    await writeFile(draft, bytes);
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
  if (await findRow(school, certificate.id)) return bytes;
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
  const bytes = kept && isWholePdf(kept) ? kept : await renderTo(file, school, certificate);
  return { file, name: `${certificate.serial}.pdf`, mime: "application/pdf", etag: hash("sha256", bytes) };
}
