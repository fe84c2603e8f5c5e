import {
  enrolledLearnerSchema,
  learnerRecordSchema,
  enrollmentTotalsSchema,
  learnerFilterSchema,
} from "@/domain/schemas/administration";
import { pageOf } from "@/domain/schemas/fields";
import { idParams, noContent, type Routes } from "../http/routes";
import { countLearners, listLearners, readLearnerRecord, removeLearner } from "./learners";
import { peopleRoutes } from "./peopleRoutes";
import { createPeopleSearch, personSearchQuery } from "./peopleSearch";

export const administrationRoutes: Routes = (app, school) => {
  const searchPeople = createPeopleSearch(school);

  app.get(
    "/admin/programs/:id/enrollments",
    {
      schema: {
        summary: "List a program's learners",
        params: idParams,
        querystring: personSearchQuery.extend(learnerFilterSchema.shape),
        response: { 200: pageOf(enrolledLearnerSchema) },
      },
    },
    ({ params, query }) => listLearners(school.db, searchPeople, params.id, query),
  );

  app.get(
    "/admin/programs/:id/totals",
    {
      schema: {
        summary: "Count a program's learners",
        params: idParams,
        querystring: learnerFilterSchema.pick({ organisation: true }),
        response: { 200: enrollmentTotalsSchema },
      },
    },
    ({ params, query }) => countLearners(school.db, params.id, query),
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
    ({ params }) => readLearnerRecord(school, params.id),
  );

  app.delete(
    "/admin/enrollments/:id",
    { schema: { summary: "Remove a learner from a program", params: idParams, response: noContent } },
    async ({ caller, params }, reply) => {
      await removeLearner(school, caller.userId, params.id);
      return reply.code(204).send();
    },
  );

  peopleRoutes(app, school, searchPeople);
};
