import { loadDemoSchool } from "../demo";
import { reportFailure, serve } from "../server/serve";
import { ensureFfmpeg } from "./lib/ffmpeg";

const DEMO_ADMIN = "admin@example.org";

ensureFfmpeg();
serve({ ...process.env, ADMIN_EMAILS: `${process.env.ADMIN_EMAILS ?? ""},${DEMO_ADMIN}` }, async (server) => {
  await loadDemoSchool(server);
  console.log(`Sign in with any e-mail address to learn, or with ${DEMO_ADMIN} to administer.`);
}).catch(reportFailure);
