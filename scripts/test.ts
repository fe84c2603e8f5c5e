import { ensureChromium } from "./lib/chromium";
import { ensureFfmpeg } from "./lib/ffmpeg";
import { run } from "./lib/run";

ensureChromium();
ensureFfmpeg();
run("npm run build");
run("npm run test:node");
run("npm run test:phone");
run("npx playwright test");
