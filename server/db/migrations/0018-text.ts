import { defaultsTo, type AnyDb } from "./columns";

/** The texts stored so far were typed as plain text, and stay so. */
export async function up({ schema }: AnyDb): Promise<void> {
  for (const table of ["programs", "lessonVersions"])
    await schema.alterTable(table).addColumn("markdown", "integer", defaultsTo(0)).execute();
}
