import { writeApiTypes } from "./apiTypes";
import { run } from "./run";

/** The API's types and the screens' addresses. Without them a wrong one would pass, and with stale ones a new one would not. */
export async function writeGeneratedTypes(): Promise<void> {
  await writeApiTypes();
  run("npx expo customize tsconfig.json");
}
