import { buildServer } from "./lib/buildServer";
import { buildWeb } from "./lib/buildWeb";

await buildWeb();
await buildServer();
