import type { Db } from "../db/tables";

export type CertificateTables = Record<never, never>;

export async function createCertificateTables(_db: Db): Promise<void> {}
