import { readSchoolSettings } from "./identity/settings";
import { startServer, type RunningServer } from "./main";
import { readSettings, SettingError, type Environment } from "./settings";

const SHUTDOWN_GRACE_MS = 5_000;

/**
 * Serves until SIGINT or SIGTERM, then lets requests in progress finish. `prepare` runs before the address, which is
 * the last line, is printed.
 */
export async function serve(
  environment: Environment,
  prepare?: (server: RunningServer) => Promise<unknown>,
): Promise<void> {
  const settings = readSettings(environment);
  // The listeners stay: a terminal signals both this process and npm, which passes the signal on a second time.
  const signalled = new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
  const server = await startServer(settings);
  try {
    await prepare?.(server);
    if (settings.ADMIN_EMAILS.length === 0)
      console.log("ADMIN_EMAILS is not set, so it makes nobody an administrator.");
    if (!settings.SMTP_URL) console.log("SMTP_URL is not set, so sign-in codes are printed here.");
    if (!server.school.ffmpeg) {
      const cause =
        settings.FFMPEG === "none"
          ? "FFMPEG is none, so ffmpeg is off"
          : "ffmpeg with ffprobe was not found (see FFMPEG)";
      console.log(`${cause}. Videos get no small version, and only H.264 in MP4 or MOV can be uploaded.`);
    }
    if (!settings.CONTENT_URL && !server.school.contentPort)
      console.log("CONTENT_URL is not set, so SCORM and zipped courses open in the phone app, but not in a browser.");
    console.log(`Listening on ${settings.HOST}:${server.port}`);
    console.log(`${(await readSchoolSettings(server.school)).name} is at ${server.school.publicUrl}`);
    await signalled;
  } finally {
    await server.close(SHUTDOWN_GRACE_MS);
  }
}

/** Ends a command: a mistake of the operator's in plain words, anything else with its stack. */
export function reportFailure(error: unknown): void {
  console.error(error instanceof SettingError ? error.message : error);
  process.exitCode = 1;
}
