import type { Routes } from "../http/routes";

export const deletionRoutes: Routes = () => {};
