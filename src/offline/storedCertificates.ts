import { isWholePdf } from "@/domain/pdf";
import type { Certificate } from "@/domain/schemas/certificates";
import { NoAnswerError, type Api } from "./connection";
import type { FileStore } from "./fileStore";
import type { KeyValueStore } from "./ports";
import { decodeStored, encodeStored } from "./storedValue";
import { receiveWholeFile } from "./wholeFile";

const PREFIX = "certificates/";

export type CertificateStorage = { store: KeyValueStore; files: FileStore };
/** It holds the whole certificate, so that a stored copy stays listed when the saved list has been dropped. */
type StoredCopy = { certificate: Certificate; sizeBytes: number };

export const storedPathOf = (certificate: Certificate): string => `${PREFIX}${certificate.id}.pdf`;

/** The certificates whose PDF is whole on this device. */
export async function listStoredCertificates({ store, files }: CertificateStorage): Promise<Certificate[]> {
  const stored: Certificate[] = [];
  for (const text of await store.getMany(await store.keys(PREFIX))) {
    const copy = text ? decodeStored<StoredCopy>(text) : undefined;
    if (copy && (await files.size(storedPathOf(copy.certificate))) === copy.sizeBytes) stored.push(copy.certificate);
  }
  return stored;
}

export async function fetchCertificate(api: Api, certificate: Certificate): Promise<Uint8Array> {
  const pieces: number[][] = [];
  await receiveWholeFile(api, { path: certificate.pdfPath }, (piece) => pieces.push(Array.from(piece)));
  const bytes = Uint8Array.from(pieces.flat());
  if (!isWholePdf(bytes)) throw new NoAnswerError("The reply was not a whole certificate.");
  return bytes;
}

/** The record comes last, so a write that is cut short leaves nothing that counts as stored. */
export function storeCertificate(
  { store, files }: CertificateStorage,
  certificate: Certificate,
  bytes: Uint8Array,
): Promise<void> {
  const key = PREFIX + certificate.id;
  return store.exclusive(key, async () => {
    await files.write(storedPathOf(certificate), bytes);
    await store.set(key, encodeStored({ certificate, sizeBytes: bytes.length } satisfies StoredCopy));
  });
}
