import {
  enrolledLearnerSchema,
  learnerRecordSchema,
  personSchema,
  roleChangeSchema,
} from "@/domain/schemas/administration";
import { pageOf } from "@/domain/schemas/fields";
import { idParams, type Routes } from "../http/routes";
import { listLearners, readLearnerRecord } from "./learners";
import { changeRole, emailSearchQuery, findPeople } from "./people";

export const administrationRoutes: Routes = (app, school) => {
  app.get(
    "/admin/programs/:id/enrollments",
    {
      schema: {
        summary: "List a program's learners",
        params: idParams,
        querystring: emailSearchQuery,
        response: { 200: pageOf(enrolledLearnerSchema) },
      },
    },
    ({ params, query }) => listLearners(school.db, params.id, query),
  );

  app.get(
    "/admin/enrollments/:id",
    {
      schema: {
        summary: "Read one learner's progress, quiz results and reflections",
        params: idParams,
        response: { 200: learnerRecordSchema },
      },
    },
    ({ params }) => readLearnerRecord(school.db, params.id),
  );

  app.get(
    "/admin/users",
    {
      schema: {
        summary: "Find people",
        querystring: emailSearchQuery.extend({ role: personSchema.shape.role.optional() }),
        response: { 200: pageOf(personSchema) },
      },
    },
    ({ query }) => findPeople(school.db, query),
  );

  app.patch(
    "/admin/users/:id",
    {
      schema: {
        summary: "Change someone's role",
        params: idParams,
        body: roleChangeSchema,
        response: { 200: personSchema },
      },
    },
    ({ params, body }) => changeRole(school, params.id, body),
  );
};
