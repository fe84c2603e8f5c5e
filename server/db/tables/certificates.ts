import type { Generated } from "kysely";

export type CertificateTables = {
  /** The name, the title, the hours and the signatory are as they were at issue or reissue. */
  certificates: {
    id: string;
    userId: string;
    programId: string;
    serial: string;
    learnerName: string;
    programTitle: string;
    hours: number;
    issuedAt: number;
    /** When the learner finished. For a certificate issued by hand before that, when it was issued. */
    completedAt: number;
    revokedAt: number | null;
    /** The end of its public address. */
    verifyCode: string;
    signatory: Generated<string>;
    signatoryTitle: Generated<string>;
  };
  /** Kept apart from the certificates, so that a deleted one never frees its serial. */
  certificateCounters: { programId: string; year: number; issued: number };
};
