import { z } from "zod";
import { isWholePdf } from "@/domain/pdf";
import { keptCertificateSchema, type Certificate } from "@/domain/schemas/certificates";
import { NoAnswerError, type Api } from "./connection";
import type { FileStore } from "./fileStore";
import type { Hasher, KeyValueStore } from "./ports";
import { reportAs } from "./reportError";
import { decodeOrReport, encodeStored } from "./storedValue";
import { receiveWholeFile } from "./wholeFile";

const PREFIX = "certificates/";

export type CertificateStorage = { store: KeyValueStore; files: FileStore; hash: Hasher };

/** It holds the whole certificate, so that a copy stays listed without the saved list. Release 0.1.0 kept no hash. */
const recordSchema = z.object({
  certificate: keptCertificateSchema,
  sizeBytes: z.number(),
  sha256: z.string().optional(),
});
type CopyRecord = z.infer<typeof recordSchema>;

/** `whole` is false where the PDF has been lost, cut or altered since it was stored. */
export type Copy = { certificate: Certificate; whole: boolean };

export const storedPathOf = (certificate: Certificate): string => `${PREFIX}${certificate.id}.pdf`;

async function isWhole({ files, hash }: CertificateStorage, record: CopyRecord): Promise<boolean> {
  const path = storedPathOf(record.certificate);
  if ((await files.size(path)) !== record.sizeBytes) return false;
  const file = await files.open(path);
  const bytes = await file.read(0, record.sizeBytes).finally(() => file.close());
  return record.sha256 ? (await hash(bytes)) === record.sha256 : isWholePdf(bytes);
}

/** What cannot be read counts as not stored, and the next download replaces it. */
export function readCopy(storage: CertificateStorage, certificateId: string): Promise<Copy | undefined> {
  const key = PREFIX + certificateId;
  return storage.store
    .exclusive(key, async () => {
      const text = await storage.store.get(key);
      const record = decodeOrReport(text, recordSchema, "reading a stored certificate");
      if (record?.certificate.id !== certificateId) return undefined;
      return { certificate: record.certificate, whole: await isWhole(storage, record) };
    })
    .catch(reportAs("reading a stored certificate"));
}

export async function readCopies(storage: CertificateStorage): Promise<Copy[]> {
  const keys = await storage.store.keys(PREFIX);
  const copies = await Promise.all(keys.map((key) => readCopy(storage, key.slice(PREFIX.length))));
  return copies.filter((copy) => copy !== undefined);
}

export async function fetchCertificate(api: Api, certificate: Certificate): Promise<Uint8Array<ArrayBuffer>> {
  const pieces: number[][] = [];
  await receiveWholeFile(api, { path: certificate.pdfPath }, (piece) => pieces.push(Array.from(piece)));
  const bytes = Uint8Array.from(pieces.flat());
  if (!isWholePdf(bytes)) throw new NoAnswerError("The reply was not a whole certificate.");
  return bytes;
}

/** The record comes last, so a write that is cut short leaves nothing that counts as stored. */
export function storeCertificate(
  { store, files, hash }: CertificateStorage,
  certificate: Certificate,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<void> {
  const key = PREFIX + certificate.id;
  return store.exclusive(key, async () => {
    await files.write(storedPathOf(certificate), bytes);
    const record: CopyRecord = { certificate, sizeBytes: bytes.length, sha256: await hash(bytes) };
    await store.set(key, encodeStored(record));
  });
}

/** A program has one certificate. A server that was restored from a backup issues it again, under another serial. */
function currentOf({ certificate }: Copy, issued: Certificate[]): Certificate | undefined {
  return issued.find(({ programId }) => programId === certificate.programId);
}

/** Fetches again each stored certificate that is damaged or has changed. Resolves to whether there was any. */
export async function mendCopies(storage: CertificateStorage, api: Api, issued: Certificate[]): Promise<boolean> {
  let mended = false;
  for (const copy of await readCopies(storage)) {
    const current = currentOf(copy, issued);
    // A path's bytes never change, so a certificate that was reissued, revoked or drawn anew has another.
    if (!current || (copy.whole && current.pdfPath === copy.certificate.pdfPath)) continue;
    await storeCertificate(storage, current, await fetchCertificate(api, current));
    if (current.id !== copy.certificate.id) {
      await storage.files.remove(storedPathOf(copy.certificate));
      await storage.store.remove(PREFIX + copy.certificate.id);
    }
    mended = true;
  }
  return mended;
}

export type ListedCertificate = {
  certificate: Certificate;
  copy: "whole" | "damaged" | undefined;
  /** Only this device has it, as after a restore of the server. */
  unknownToSchool: boolean;
};

/** The server's list joined with the device's copies, newest first. `allIssued` says that the list is complete. */
export function listCertificates(copies: Copy[], issued: Certificate[], allIssued: boolean): ListedCertificate[] {
  const states = new Map(
    copies.map(({ certificate, whole }) => [certificate.id, whole ? "whole" : "damaged"] as const),
  );
  const onlyHere = copies.filter((copy) => !currentOf(copy, issued)).map(({ certificate }) => certificate);
  return [...issued, ...onlyHere]
    .sort((a, b) => Date.parse(b.issuedAt) - Date.parse(a.issuedAt) || Number(a.id < b.id) - Number(a.id > b.id))
    .map((certificate) => ({
      certificate,
      copy: states.get(certificate.id),
      unknownToSchool: allIssued && onlyHere.includes(certificate),
    }));
}
