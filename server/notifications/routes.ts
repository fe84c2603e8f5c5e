import type { Routes } from "../http/routes";

export const notificationRoutes: Routes = () => {};
