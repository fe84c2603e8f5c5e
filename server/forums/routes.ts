import type { Routes } from "../http/routes";

export const forumRoutes: Routes = () => {};
