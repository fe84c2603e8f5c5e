import { FRAME_ATTRIBUTES, FRAME_PAGE_HEAD } from "@/domain/coursePlayer";

/** The host says hello before it has loaded, so what has loaded and stays silent is an error page. */
export const SILENT_MS = 1_500;

/** Carries the messages between the host's port and the phone app, as JSON. */
export const PHONE_RELAY = `<script>
var host;
function tell(message) { ReactNativeWebView.postMessage(JSON.stringify(message)); }
addEventListener("message", function (event) {
  if (host || event.source !== frames[0] || !event.ports[0]) return;
  host = event.ports[0];
  host.onmessage = function (event) { tell(event.data); };
  tell("hello");
});
addEventListener("load", function () { setTimeout(function () { if (!host) tell({ type: "failed" }); }, ${SILENT_MS}); });
</script>`;

/**
 * The page around the host. A course can script the host, whose own policy cannot stop it from navigating away, but
 * the policy of the page around it can. The app's own page cannot be that: a browser keeps it with its old headers.
 */
export function framePage(hostUrl: string, script = ""): string {
  const { href, origin } = new URL(hostUrl);
  return `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="frame-src ${origin}">
${FRAME_PAGE_HEAD}
<body>${script}<iframe src="${href}" sandbox="${FRAME_ATTRIBUTES.sandbox}" allow="${FRAME_ATTRIBUTES.allow}"></iframe>`;
}
