import { once } from "node:events";
import { startServer } from "../../../server/main";
import { readSettings } from "../../../server/settings";

// A server process that loads its code early and opens the database only when told, so that restarts are quick.
process.once("disconnect", () => process.exit());
await once(process, "message");
process.send?.((await startServer(readSettings(process.env))).port);
