/** What a simulation may do inside its frame. Without `allow-same-origin` it reaches no storage and no token. */
export const SANDBOX = "allow-scripts allow-forms allow-modals";

const POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'unsafe-eval' data: blob:",
  "style-src 'unsafe-inline' data: blob:",
  "img-src data: blob:",
  "media-src data: blob:",
  "font-src data: blob:",
  "connect-src data: blob:",
  "form-action 'none'",
].join("; ");

// The base keeps "#section" links inside the page. No content security policy covers WebRTC, so it is removed by hand.
const PRELUDE = `<base href="about:srcdoc"><script>
(function (host) {
  function send(message) { host.postMessage(message, "*"); }
  window.ReactNativeWebView = { postMessage: send };
  addEventListener("message", function (event) { if (event.source === window) send(event.data); });
  delete window.RTCPeerConnection;
  delete window.webkitRTCPeerConnection;
})(parent);
</script>`;

const RELAY = `<script>
addEventListener("message", function (event) {
  if (event.source !== frames[0]) return;
  var text = typeof event.data === "string" ? event.data : JSON.stringify(event.data);
  if (parent === window) window.ReactNativeWebView.postMessage(text);
  else parent.postMessage(text, "*");
});
</script>`;

function attribute(text: string): string {
  return text.replace(/&/g, "&amp;").replace(/"/g, "&quot;");
}

/**
 * A page that holds the simulation in a frame and passes its messages on as text. A page's own policy cannot stop it
 * from navigating away, but the policy of the page around it can, and the frame inherits the rest.
 */
export function hostPage(html: string, title: string): string {
  return `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>html, body, iframe { display: block; width: 100%; height: 100%; margin: 0; border: 0 }</style>
${RELAY}
<iframe title="${attribute(title)}" sandbox="${SANDBOX}" srcdoc="${attribute(PRELUDE + html)}"></iframe>`;
}

export function saysComplete(message: string): boolean {
  try {
    return (JSON.parse(message) as { type?: unknown } | null)?.type === "complete";
  } catch {
    return false;
  }
}
