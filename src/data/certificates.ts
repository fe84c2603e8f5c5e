import type { Certificate } from "@/domain/schemas/certificates";
import { i18n } from "@/i18n";
import { fetchCertificate, storeCertificate, storedPathOf } from "@/offline/storedCertificates";
import { openServerFile, openStoredFile } from "@/platform/sharing";
import type { OutgoingFile } from "@/platform/sharing.types";
import type { Session } from "./session";

export function certificateFile({ pdfPath, programTitle }: Certificate): OutgoingFile {
  return { path: pdfPath, name: i18n.t("account.certificates.fileName", { programTitle }), mime: "application/pdf" };
}

export async function openStoredCertificate({ files }: Session, certificate: Certificate): Promise<void> {
  const file = certificateFile(certificate);
  const address = await files.address(storedPathOf(certificate), file.mime);
  await openStoredFile(address.uri, file).finally(address.release);
}

/** Keeps a copy and opens it. A device that cannot keep one still opens the PDF. */
export async function downloadCertificate(session: Session, certificate: Certificate): Promise<"kept" | "notKept"> {
  const bytes = await fetchCertificate(session.api, certificate);
  try {
    await storeCertificate(session, certificate, bytes);
  } catch {
    await openServerFile(session.api, certificateFile(certificate));
    return "notKept";
  }
  await openStoredCertificate(session, certificate);
  return "kept";
}
