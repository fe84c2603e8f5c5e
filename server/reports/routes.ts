import { Readable } from "node:stream";
import { create as contentDisposition } from "content-disposition";
import type { FastifyReply, FastifyRequest } from "fastify";
import { outgoingFileName } from "@/domain/fileName";
import type { AuditEvent } from "@/domain/schemas/audit";
import { recordAudit } from "../audit/record";
import { readPackage } from "../catalog/packages";
import { idParams, type Routes } from "../http/routes";
import { dayIn } from "../identity/days";
import { readSchoolSettings } from "../identity/settings";
import { wordingFor } from "../languages";
import { BYTE_ORDER_MARK, csvWriter } from "./csv";
import { programReport, schoolReport, type Reading, type Report } from "./report";

type Export = { title?: string; event: AuditEvent; rows(reading: Reading): Report };

async function* csvOf(report: Report, language: string): AsyncGenerator<string> {
  const write = csvWriter(language);
  yield BYTE_ORDER_MARK;
  for await (const rows of report) yield write(rows);
}

export const reportRoutes: Routes = (app, school) => {
  const { db } = school;

  /** The words are the reader's. The separators are the school's, since the file is passed on to others. */
  async function send(
    { caller, headers }: FastifyRequest,
    reply: FastifyReply,
    { title, event, rows }: Export,
  ): Promise<FastifyReply> {
    const { name, timeZone, language } = await readSchoolSettings(school);
    const reader = await db.selectFrom("users").select("language").where("id", "=", caller.userId).executeTakeFirst();
    const wording = await wordingFor(school, { chosen: reader?.language, headers });
    await recordAudit(db, { actorId: caller.userId, at: school.now() }, event);
    const fileName = outgoingFileName({ name: `${dayIn(timeZone, school.now())} ${title ?? name}`, path: ".csv" });
    return reply
      .type("text/csv; charset=utf-8")
      .header("content-disposition", contentDisposition(fileName))
      .send(Readable.from(csvOf(rows({ db, wording, timeZone }), language), { objectMode: false }));
  }

  app.get(
    "/admin/programs/:id/report.csv",
    { schema: { summary: "Export a program's learners as CSV, one row each", params: idParams } },
    async (request, reply) => {
      const contents = await readPackage(db, request.params.id);
      const { title } = contents.program;
      const event = { action: "reportExported", program: title } as const;
      return send(request, reply, { title, event, rows: (reading) => programReport(reading, contents) });
    },
  );

  app.get(
    "/admin/report.csv",
    { schema: { summary: "Export every enrollment as CSV, one row each" } },
    (request, reply) => send(request, reply, { event: { action: "schoolReportExported" }, rows: schoolReport }),
  );
};
