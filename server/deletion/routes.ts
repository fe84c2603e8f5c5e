import { profileSchema } from "@/domain/schemas/accounts";
import type { Routes } from "../http/routes";
import { deleteAccount } from "./deleteAccount";

export const deletionRoutes: Routes = (app, school) => {
  app.delete(
    "/me",
    { schema: { summary: "Delete one's account, and get its last profile", response: { 200: profileSchema } } },
    ({ caller }) => deleteAccount(school, caller.userId),
  );
};
