import { certificateSchema, type Certificate } from "@/domain/schemas/certificates";
import { pageOf } from "@/domain/schemas/fields";
import { found, refuse } from "../http/errors";
import { pageQuery, readCursor, timeAndId, toPage } from "../http/paging";
import { idParams, type Routes } from "../http/routes";
import type { School } from "../school";
import { issueCertificates, toCertificate } from "./issue";

function issueManually(school: School, enrollmentId: string): Promise<Certificate> {
  return school.db.transaction().execute(async (trx) => {
    // Locked as by an upload, so that the account is not deleted halfway through.
    const enrollment = await trx
      .updateTable("enrollments")
      .set(({ ref }) => ({ percent: ref("percent") }))
      .where("id", "=", enrollmentId)
      .returning(["userId", "programId", "status"])
      .executeTakeFirst();
    const { status, ...recipient } = found(enrollment, "enrollment");
    if (status === "withdrawn") throw refuse(409, "not_enrolled.left");

    await issueCertificates(trx, [recipient], school.now());
    const issued = trx
      .selectFrom("certificates")
      .selectAll()
      .where((row) => row.and(recipient));
    return toCertificate(await issued.executeTakeFirstOrThrow());
  });
}

export const certificateRoutes: Routes = (app, school) => {
  app.get(
    "/certificates",
    {
      schema: {
        summary: "List one's certificates, newest first",
        querystring: pageQuery,
        response: { 200: pageOf(certificateSchema) },
      },
    },
    async ({ caller, query }) => {
      const after = readCursor(query.cursor, timeAndId);
      let own = school.db.selectFrom("certificates").selectAll().where("userId", "=", caller.userId);
      if (after) own = own.where((row) => row(row.refTuple("issuedAt", "id"), "<", row.tuple(...after)));
      const rows = await own
        .orderBy("issuedAt", "desc")
        .orderBy("id", "desc")
        .limit(query.limit + 1)
        .execute();
      return toPage(rows, query.limit, (row) => [row.issuedAt, row.id], toCertificate);
    },
  );

  app.post(
    "/admin/enrollments/:id/certificate",
    {
      schema: {
        summary: "Issue a certificate by hand, or get the one already issued",
        params: idParams,
        response: { 200: certificateSchema },
      },
    },
    ({ params }) => issueManually(school, params.id),
  );
};
