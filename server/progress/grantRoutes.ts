import { attemptAllowanceSchema, attemptGrantSchema } from "@/domain/schemas/progress";
import { idParams, type Routes } from "../http/routes";
import { grantAttempt } from "./grants";

export const grantRoutes: Routes = (app, school) => {
  app.post(
    "/admin/enrollments/:id/attempts",
    {
      schema: {
        summary: "Grant one learner one more attempt at a quiz",
        params: idParams,
        body: attemptGrantSchema,
        response: { 200: attemptAllowanceSchema },
      },
    },
    ({ caller, params, body }) => grantAttempt(school, caller.userId, params.id, body),
  );
};
