import type { Routes } from "../http/routes";

export const administrationRoutes: Routes = () => {};
