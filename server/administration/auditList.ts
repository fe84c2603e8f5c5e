import type { AuditEntry } from "@/domain/schemas/audit";
import type { Page } from "@/domain/schemas/fields";
import { toIso } from "../db/columns";
import type { Db } from "../db/tables";
import { readCursor, timeAndId, toPage, type PageQuery } from "../http/paging";

/** Newest first, with people under the names that they have now. */
export async function listAudit(db: Db, page: PageQuery): Promise<Page<AuditEntry>> {
  let entries = db.selectFrom("auditEntries").selectAll();
  const after = readCursor(page.cursor, timeAndId);
  if (after) entries = entries.where((row) => row(row.refTuple("place", "id"), "<", row.tuple(...after)));
  const rows = await entries
    .orderBy("place", "desc")
    .orderBy("id", "desc")
    .limit(page.limit + 1)
    .execute();

  const ids = ["", ...rows.flatMap(({ actorId, subjectId }) => [actorId ?? "", subjectId ?? ""])];
  const users = db.selectFrom("users").select(["id", "displayName", "email"]);
  const people = await users.where("id", "in", [...new Set(ids)]).execute();
  const named = (userId: string | null): AuditEntry["actor"] => people.find(({ id }) => id === userId);
  return toPage(
    rows,
    page.limit,
    ({ place, id }) => [place, id],
    ({ id, at, action, params, actorId, subjectId }) => ({
      id,
      at: toIso(at),
      event: { action, ...JSON.parse(params) },
      actor: named(actorId),
      subject: named(subjectId),
    }),
  );
}
