import { writeFile } from "node:fs/promises";
import openApiToTypes, { astToString, type OpenAPI3 } from "openapi-typescript";
import { openApiDocument } from "../../server/openApiDocument";

/** Writes the types that the app's API client is checked against, from the routes' schemas as they are now. */
export async function writeApiTypes(): Promise<void> {
  const types = await openApiToTypes((await openApiDocument()) as OpenAPI3, { defaultNonNullable: false });
  await writeFile("src/domain/openApi.generated.d.ts", astToString(types));
}
