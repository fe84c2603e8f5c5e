import { ensureChromium } from "./lib/chromium";
import { ensureFfmpeg } from "./lib/ffmpeg";
import { ensureLighttpd } from "./lib/lighttpd";
import { run } from "./lib/run";

ensureChromium();
ensureFfmpeg();
ensureLighttpd();
run("npm run build");
run("npm run test:node");
run("npm run test:phone");
run("npx playwright test");
