import { auth } from "./auth";
import { startErrorLog } from "./errorLog";
import { language } from "./language";
import { watchSchool } from "./school";

let launched = false;

/** The first screen and the background task both call this, in either order, and then share one session. */
export function launchOnce(): void {
  if (launched) return;
  launched = true;
  startErrorLog();
  void language.start();
  auth.launch();
  watchSchool();
}
