import type { IconName } from "@/components/ui";
import type { DownloadStatus } from "@/offline/packages";
import type { Ink, Tone } from "@/theme";

type Look = { icon: IconName; ink: Ink; tone?: Tone };

/** `underWay` statuses show their bytes. */
export const statusLooks: Record<DownloadStatus, Look & { underWay?: true }> = {
  queued: { icon: "schedule", ink: "secondary", underWay: true },
  downloading: { icon: "downloading", ink: "brand", underWay: true },
  paused: { icon: "pause-circle-outline", ink: "secondary", underWay: true },
  diskFull: { icon: "sd-card-alert", ink: "danger", tone: "warning", underWay: true },
  needsConnection: { icon: "cloud-off", ink: "secondary", underWay: true },
  needsWifi: { icon: "wifi", ink: "secondary", underWay: true },
  needsSignIn: { icon: "login", ink: "secondary", underWay: true },
  converting: { icon: "hourglass-empty", ink: "secondary" },
  failed: { icon: "error-outline", ink: "danger", tone: "danger" },
  unavailable: { icon: "block", ink: "danger", tone: "warning" },
  notAllowed: { icon: "lock-outline", ink: "danger", tone: "warning" },
  tooLarge: { icon: "block", ink: "danger", tone: "warning" },
  updateAvailable: { icon: "update", ink: "brand", tone: "accent" },
  partlySaved: { icon: "download-done", ink: "brand", tone: "primary" },
  done: { icon: "offline-pin", ink: "brand", tone: "primary" },
};
