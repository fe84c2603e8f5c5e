import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { aptInstall, canUseApt, onPath } from "./debian";

/** A failure stops nothing: the server works without ffmpeg, and says so. */
export function ensureFfmpeg(): void {
  if (process.env.FFMPEG || onPath("ffmpeg").some(existsSync) || !canUseApt()) return;
  spawnSync(aptInstall("--no-install-recommends ffmpeg"), { shell: true, stdio: "inherit" });
}
