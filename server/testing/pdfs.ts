import { extractText } from "unpdf";
import type { Certificate } from "@/domain/schemas/certificates";
import type { Answer, Client } from "./client";
import type { CertificateText } from "../certificates/pdf";

export const CERTIFICATE_TEXT: CertificateText = {
  schoolName: "National School",
  serial: "2027-3f2b8c1e-9d4a-4b7e-8c21-0a1b2c3d4e5f-12",
  learnerName: "A Learner",
  programTitle: "Public procurement",
  hours: 1.5,
  issuedAt: Date.parse("2028-01-03T09:00:00Z"),
  completedOn: "2027-12-31",
  revoked: false,
  signatory: "A Director",
  signatoryTitle: "Head of the school",
  verifyUrl: "https://school.example/verify/7KQ2M9XBC4TRW8NZ",
};

export function pdfOf(client: Client, { pdfPath }: Certificate, headers?: Record<string, string>): Promise<Answer> {
  return client.request("GET", `/media/${pdfPath}`, undefined, headers);
}

export async function textOf({ bytes }: Pick<Answer, "bytes">): Promise<string> {
  return (await extractText(new Uint8Array(bytes), { mergePages: true })).text;
}
