import type { Routes } from "../http/routes";

export const deliveryRoutes: Routes = () => undefined;
