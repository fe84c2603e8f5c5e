import { newPersonSchema } from "@/domain/schemas/accounts";
import {
  organisationSchema,
  personChangeSchema,
  personRecordSchema,
  personSchema,
} from "@/domain/schemas/administration";
import { auditEntrySchema } from "@/domain/schemas/audit";
import { pageOf } from "@/domain/schemas/fields";
import { pageQuery } from "../http/paging";
import { idParams, type App } from "../http/routes";
import type { School } from "../school";
import { listAudit } from "./auditList";
import { addPerson, changePerson } from "./changePerson";
import { findPeople, listOrganisations, readPerson } from "./people";
import { personSearchQuery, type SearchPeople } from "./peopleSearch";

export function peopleRoutes(app: App, school: School, searchPeople: SearchPeople): void {
  app.get(
    "/admin/users",
    {
      schema: {
        summary: "Find people",
        querystring: personSearchQuery.extend({ role: personSchema.shape.role.optional() }),
        response: { 200: pageOf(personSchema) },
      },
    },
    ({ query }) => findPeople(school.db, searchPeople, query),
  );

  app.post(
    "/admin/users",
    {
      schema: {
        summary: "Add a person, or get the account that the address has",
        body: newPersonSchema,
        response: { 200: personSchema },
      },
    },
    ({ caller, body }) => addPerson(school, caller.userId, body),
  );

  app.get(
    "/admin/users/:id",
    { schema: { summary: "Read one person across programs", params: idParams, response: { 200: personRecordSchema } } },
    ({ params }) => readPerson(school.db, params.id),
  );

  app.patch(
    "/admin/users/:id",
    {
      schema: {
        summary: "Change someone's role, address, name or organisation, or suspend them",
        params: idParams,
        body: personChangeSchema,
        response: { 200: personSchema },
      },
    },
    ({ caller, params, body }) => changePerson(school, caller.userId, params.id, body),
  );

  app.get(
    "/admin/organisations",
    {
      schema: {
        summary: "List the organisations that people belong to",
        querystring: pageQuery,
        response: { 200: pageOf(organisationSchema) },
      },
    },
    ({ query }) => listOrganisations(school.db, query),
  );

  app.get(
    "/admin/audit",
    {
      schema: {
        summary: "List who changed roles, accounts, settings and certificates, and who exported a report",
        querystring: pageQuery,
        response: { 200: pageOf(auditEntrySchema) },
      },
    },
    ({ query }) => listAudit(school.db, query),
  );
}
