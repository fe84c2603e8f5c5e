import type { AnyDb } from "./columns";

export async function up({ schema }: AnyDb): Promise<void> {
  await schema.alterTable("lessonProgress").addColumn("scos", "text").execute();
  await schema.alterTable("enrollments").addColumn("extraAttempts", "text").execute();
}
