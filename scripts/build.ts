import { buildCoursePlayer } from "./lib/buildCoursePlayer";
import { buildServer } from "./lib/buildServer";
import { buildWeb } from "./lib/buildWeb";

await buildWeb();
await buildServer();
await buildCoursePlayer();
