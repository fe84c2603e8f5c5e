import { z } from "zod";
import { certificateSchema } from "@/domain/schemas/certificates";
import { pageOf } from "@/domain/schemas/fields";
import { pageQuery } from "../http/paging";
import { idParams, type Routes } from "../http/routes";
import { issueByHand, reissue, revoke, type Deed } from "./administer";
import { describeCertificate, listCertificates } from "./reading";
import { PAGE_HEADERS, verificationPage } from "./verificationPage";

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
    ({ caller, headers, query }) => listCertificates(school, { userId: caller.userId, headers }, query),
  );

  function offer(path: string, summary: string, deed: Deed): void {
    app.post(
      path,
      { schema: { summary, params: idParams, response: { 200: certificateSchema } } },
      async ({ caller, params, headers }) =>
        describeCertificate(school, await deed(school, caller.userId, params.id), headers),
    );
  }
  offer(
    "/admin/enrollments/:id/certificate",
    "Issue a certificate by hand, or get the one already issued",
    issueByHand,
  );
  offer("/admin/certificates/:id/reissue", "Give a certificate today's name, title and signatory", reissue);
  offer("/admin/certificates/:id/revoke", "Revoke a certificate, until it is reissued", revoke);

  app.get(
    "/verify/:id",
    {
      config: { access: "public" },
      schema: { summary: "Read the page that confirms a certificate", params: z.object({ id: z.string() }) },
    },
    async ({ params, headers }, reply) => {
      const { status, html } = await verificationPage(school, params.id, headers);
      return reply.code(status).headers(PAGE_HEADERS).send(html);
    },
  );
};
