import {
  assignmentInputSchema,
  authoredEventSchema,
  eventInputSchema,
  saveStampSchema,
} from "@/domain/schemas/authoring";
import { assignmentSchema, schoolEventSchema } from "@/domain/schemas/catalog";
import { pageOf } from "@/domain/schemas/fields";
import { pageQuery } from "../http/paging";
import { idParams, type Routes } from "../http/routes";
import { addAssignment, changeAssignment, deleteAssignment } from "./assignments";
import { addEvent, changeEvent, deleteEvent, listEvents, readEvent } from "./events";

export const calendarAuthoringRoutes: Routes = (app, school) => {
  app.post(
    "/admin/programs/:id/assignments",
    {
      schema: {
        summary: "Add a deadline",
        params: idParams,
        body: assignmentInputSchema.extend(saveStampSchema.shape),
        response: { 200: assignmentSchema },
      },
    },
    ({ params, body }) => addAssignment(school, params.id, body),
  );

  app.patch(
    "/admin/assignments/:id",
    {
      schema: {
        summary: "Edit a deadline",
        params: idParams,
        body: assignmentInputSchema.partial().extend(saveStampSchema.shape),
        response: { 200: assignmentSchema },
      },
    },
    ({ params, body }) => changeAssignment(school, params.id, body),
  );

  app.delete(
    "/admin/assignments/:id",
    { schema: { summary: "Delete a deadline", params: idParams, response: { 200: assignmentSchema } } },
    ({ params }) => deleteAssignment(school, params.id),
  );

  app.get(
    "/admin/events",
    { schema: { summary: "List the events", querystring: pageQuery, response: { 200: pageOf(authoredEventSchema) } } },
    ({ query }) => listEvents(school.db, query),
  );

  app.post(
    "/admin/events",
    {
      schema: {
        summary: "Add an event",
        body: eventInputSchema.extend(saveStampSchema.shape),
        response: { 200: schoolEventSchema },
      },
    },
    ({ body }) => addEvent(school.db, body),
  );

  app.get(
    "/admin/events/:id",
    { schema: { summary: "Read an event", params: idParams, response: { 200: authoredEventSchema } } },
    ({ params }) => readEvent(school.db, params.id),
  );

  app.patch(
    "/admin/events/:id",
    {
      schema: {
        summary: "Edit an event",
        params: idParams,
        body: eventInputSchema.partial().extend(saveStampSchema.shape),
        response: { 200: schoolEventSchema },
      },
    },
    ({ params, body }) => changeEvent(school.db, params.id, body),
  );

  app.delete(
    "/admin/events/:id",
    { schema: { summary: "Delete an event", params: idParams, response: { 200: schoolEventSchema } } },
    ({ params }) => deleteEvent(school.db, params.id),
  );
};
