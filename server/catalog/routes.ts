import { areaSchema } from "@/domain/schemas/catalog";
import { pageOf } from "@/domain/schemas/fields";
import type { Routes } from "../http/routes";
import { listAreas } from "./areas";

export const catalogRoutes: Routes = (app, school) => {
  app.get("/areas", { schema: { summary: "List the areas", response: { 200: pageOf(areaSchema) } } }, async () => ({
    items: await listAreas(school.db),
    next: null,
  }));
};
