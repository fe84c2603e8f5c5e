export type CertificateTables = {
  /** The name, the title and the hours are as they were at issue. */
  certificates: {
    id: string;
    userId: string;
    programId: string;
    serial: string;
    learnerName: string;
    programTitle: string;
    hours: number;
    issuedAt: number;
  };
  /** Kept apart from the certificates, so that a deleted one never frees its serial. */
  certificateCounters: { programId: string; year: number; issued: number };
};
