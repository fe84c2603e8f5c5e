import { writeApiTypes } from "./lib/apiTypes";
import { run } from "./lib/run";

await writeApiTypes();
// This writes the routes' types. Without them any address would pass, and with stale ones a new route would not.
run("npx expo customize tsconfig.json");
run("npx tsc --noEmit");
