import { belongsTo, primaryKey, required } from "../db/columns";
import type { Db } from "../db/tables";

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

export async function createCertificateTables({ schema }: Db): Promise<void> {
  await schema
    .createTable("certificates")
    .addColumn("id", "text", primaryKey)
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("programId", "text", (column) => column.notNull().references("programs.id"))
    .addColumn("serial", "text", (column) => column.notNull().unique())
    .addColumn("learnerName", "text", required)
    .addColumn("programTitle", "text", required)
    .addColumn("hours", "double precision", required)
    .addColumn("issuedAt", "bigint", required)
    .addUniqueConstraint("certificatesOnce", ["userId", "programId"])
    .execute();
  await schema
    .createTable("certificateCounters")
    .addColumn("programId", "text", belongsTo("programs"))
    .addColumn("year", "integer", required)
    .addColumn("issued", "integer", required)
    .addPrimaryKeyConstraint("certificateCountersKey", ["programId", "year"])
    .execute();
}
