import type { Routes } from "../http/routes";

export const certificateRoutes: Routes = () => {};
