import type { Routes } from "../http/routes";

export const passkeyRoutes: Routes = () => {};
