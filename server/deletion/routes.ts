import { profileSchema } from "@/domain/schemas/accounts";
import { idParams, noContent, type Routes } from "../http/routes";
import { deleteAccount } from "./deleteAccount";

export const deletionRoutes: Routes = (app, school) => {
  app.delete(
    "/me",
    { schema: { summary: "Delete one's account, and get its last profile", response: { 200: profileSchema } } },
    ({ caller }) => deleteAccount(school, caller.userId, caller.userId),
  );

  app.delete(
    "/admin/users/:id",
    { schema: { summary: "Delete someone's account", params: idParams, response: noContent } },
    async ({ caller, params }, reply) => {
      await deleteAccount(school, params.id, caller.userId);
      return reply.code(204).send();
    },
  );
};
