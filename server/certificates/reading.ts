import type { IncomingHttpHeaders } from "node:http";
import type { Certificate } from "@/domain/schemas/certificates";
import type { Page } from "@/domain/schemas/fields";
import { toIso } from "../db/columns";
import type { Row } from "../db/tables";
import { readCursor, timeAndId, toPage, type PageQuery } from "../http/paging";
import type { School } from "../school";
import { editionOf, readLetterhead, type Letterhead } from "./edition";

/** `headers` are those of the request, whose language counts where the holder has chosen none. */
type Asking = { userId: string; headers?: IncomingHttpHeaders };

async function letterheadFor(school: School, { userId, headers }: Asking): Promise<Letterhead> {
  const holder = await school.db.selectFrom("users").select("language").where("id", "=", userId).executeTakeFirst();
  return readLetterhead(school, { chosen: holder?.language, headers });
}

function toCertificate(row: Row<"certificates">, letterhead: Letterhead): Certificate {
  const { id, userId, programId, serial, learnerName, programTitle, issuedAt, revokedAt } = row;
  const { text, name } = editionOf(row, letterhead);
  return {
    id,
    userId,
    programId,
    serial,
    learnerName,
    programTitle,
    issuedAt: toIso(issuedAt),
    completedOn: text.completedOn,
    revokedAt: revokedAt === null ? undefined : toIso(revokedAt),
    pdfPath: `certificates/${name}`,
    verifyUrl: text.verifyUrl,
  };
}

export async function describeCertificate(
  school: School,
  row: Row<"certificates">,
  headers?: IncomingHttpHeaders,
): Promise<Certificate> {
  return toCertificate(row, await letterheadFor(school, { userId: row.userId, headers }));
}

const newestFirst = (school: School, userId: string) =>
  school.db
    .selectFrom("certificates")
    .selectAll()
    .where("userId", "=", userId)
    .orderBy("issuedAt", "desc")
    .orderBy("id", "desc");

/** All of one person's, or her one for a program. Not for use inside a transaction. */
export async function findCertificates(
  school: School,
  { userId, programId }: { userId: string; programId?: string },
  headers?: IncomingHttpHeaders,
): Promise<Certificate[]> {
  const own = newestFirst(school, userId);
  const rows = await (programId ? own.where("programId", "=", programId) : own).execute();
  if (rows.length === 0) return [];
  const letterhead = await letterheadFor(school, { userId, headers });
  return rows.map((row) => toCertificate(row, letterhead));
}

export async function listCertificates(school: School, asking: Asking, query: PageQuery): Promise<Page<Certificate>> {
  const after = readCursor(query.cursor, timeAndId);
  let own = newestFirst(school, asking.userId);
  if (after) own = own.where((row) => row(row.refTuple("issuedAt", "id"), "<", row.tuple(...after)));
  const rows = await own.limit(query.limit + 1).execute();
  if (rows.length === 0) return { items: [], next: null };
  const letterhead = await letterheadFor(school, asking);
  return toPage(
    rows,
    query.limit,
    (row) => [row.issuedAt, row.id],
    (row) => toCertificate(row, letterhead),
  );
}
