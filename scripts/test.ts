import { ensureChromium } from "./lib/chromium";
import { run } from "./lib/run";

ensureChromium();
run("npm run build");
run("npm run test:node");
run("npm run test:phone");
run("npx playwright test");
