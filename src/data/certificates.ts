import type { Certificate } from "@/domain/schemas/certificates";
import { i18n } from "@/i18n";
import { reportError } from "@/offline/reportError";
import {
  fetchCertificate,
  readCopy,
  storeCertificate,
  storedPathOf,
  type CertificateStorage,
} from "@/offline/storedCertificates";
import { sha256 } from "@/platform/crypto";
import { openServerFile, openStoredFile } from "@/platform/sharing";
import type { Handover, OutgoingFile } from "@/platform/sharing.types";
import type { Session } from "./session";

const STATED = ["revokedAt", "learnerName", "programTitle"] as const;

export function certificateFile({ pdfPath, programTitle }: Certificate): OutgoingFile {
  return { path: pdfPath, name: i18n.t("account.certificates.fileName", { programTitle }), mime: "application/pdf" };
}

export const certificateStorage = ({ store, files }: Session): CertificateStorage => ({ store, files, hash: sha256 });

async function openStoredCertificate({ files }: Session, certificate: Certificate, how: Handover): Promise<void> {
  const file = certificateFile(certificate);
  const address = await files.address(storedPathOf(certificate), file.mime);
  await openStoredFile(address.uri, file, how).finally(address.release);
}

/**
 * Opens the device's copy, after fetching it unless it is whole. A device that cannot keep one still opens the PDF.
 * An outdated copy opens until `mendCopies` has replaced it, so that this never waits for a poor connection, but not
 * one that is known to be revoked or under another name.
 */
export async function openCertificate(
  session: Session,
  certificate: Certificate,
  how: Handover,
): Promise<"kept" | "notKept"> {
  const storage = certificateStorage(session);
  const copy = await readCopy(storage, certificate.id);
  const saysTheSame = STATED.every((field) => copy?.certificate[field] === certificate[field]);
  if (!copy?.whole || !saysTheSame) {
    const bytes = await fetchCertificate(session.api, certificate);
    try {
      await storeCertificate(storage, certificate, bytes);
    } catch (error) {
      reportError(error, "storing a certificate");
      await openServerFile(session.api, certificateFile(certificate), how);
      return "notKept";
    }
  }
  await openStoredCertificate(session, certificate, how);
  return "kept";
}
