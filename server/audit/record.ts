import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import type { AuditEvent } from "@/domain/schemas/audit";
import type { Db } from "../db/tables";

/** Who did it and when, and to whom if it concerns one person. */
export type AuditContext = { actorId: string; at: number; subjectId?: string };

/** Call it in the transaction that makes the change, so that neither is stored without the other. */
export async function recordAudit(trx: Db, context: AuditContext, { action, ...params }: AuditEvent): Promise<void> {
  const place = sql<number>`(select coalesce(max(place), 0) + 1 from "auditEntries")`;
  await trx
    .insertInto("auditEntries")
    .values({ id: randomUUID(), place, ...context, action, params: JSON.stringify(params) })
    .execute();
}
