import { z } from "zod";
import { SIMULATION_POLICY } from "@/domain/simulationPolicy";
import type { SimulationListener } from "./types";

/** What a simulation may do inside its frame. Without `allow-same-origin` it reaches no storage and no token. */
const SANDBOX = "allow-scripts allow-forms allow-modals";

// The base keeps "#section" links inside the page. No content security policy covers WebRTC, so it is removed by hand.
const PRELUDE = `<base href="about:srcdoc"><script>
(function (host) {
  function send(message) { host.postMessage(message, "*"); }
  window.ReactNativeWebView = { postMessage: send };
  addEventListener("message", function (event) { if (event.source === window) send(event.data); });
  addEventListener("click", function (event) {
    var link = event.composedPath().find(function (node) { return node.matches && node.matches("a[href], area[href]"); });
    if (!link || event.defaultPrevented || /^\\s*(#|javascript:)/i.test(link.getAttribute("href"))) return;
    event.preventDefault();
    send({ type: "pal:link", address: link.getAttribute("href") });
  });
  delete window.RTCPeerConnection;
  delete window.webkitRTCPeerConnection;
})(parent);
</script>`;

/**
 * A page that holds the simulation in a frame and passes its messages on as text. A page's own policy cannot stop it
 * from navigating away, but the policy of the page around it can, and the frame inherits the rest.
 *
 * The simulation is handed to it afterwards, because Android shows no page above about 15 MB that is given as text.
 */
export const HOST_PAGE = `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${SIMULATION_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>html, body, iframe { display: block; width: 100%; height: 100%; margin: 0; border: 0 }</style>
<body>
<script>
function tell(message) {
  var text = typeof message === "string" ? message : JSON.stringify(message);
  if (parent === window) window.ReactNativeWebView.postMessage(text);
  else parent.postMessage(text, "*");
}
addEventListener("message", function (event) { if (event.source === frames[0]) tell(event.data); });
addEventListener("securitypolicyviolation", function (event) {
  if (event.effectiveDirective === "frame-src") tell({ type: "pal:left" });
});
var parts = [];
function addPart(text) { parts.push(text); }
function show(title) {
  var frame = document.createElement("iframe");
  frame.title = title;
  frame.setAttribute("sandbox", "${SANDBOX}");
  frame.srcdoc = parts.splice(0).join("");
  document.body.appendChild(frame);
}
</script>`;

const PART_CHARS = 1_000_000;

/** The scripts that, run in the host page in this order, show a simulation in it. */
export function* scriptsToShow(html: string, title: string): Generator<string> {
  const page = PRELUDE + html;
  for (let from = 0; from < page.length; from += PART_CHARS) {
    yield `addPart(${JSON.stringify(page.slice(from, from + PART_CHARS))});`;
  }
  yield `show(${JSON.stringify(title)});`;
}

const messageSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal(["complete", "pal:left"]) }),
  z.object({ type: z.literal("pal:link"), address: z.string() }),
]);

function readMessage(text: string): z.infer<typeof messageSchema> | undefined {
  try {
    return messageSchema.safeParse(JSON.parse(text)).data;
  } catch {
    // A simulation may send any text, and only these few mean something to the app.
    return undefined;
  }
}

/** Acts on a message from the host page. */
export function passOn(text: string, listener: SimulationListener): void {
  const message = readMessage(text);
  if (message?.type === "pal:link") listener.onLink(message.address);
  else if (message?.type === "pal:left") listener.onLeft();
  else if (message) listener.onComplete();
}
