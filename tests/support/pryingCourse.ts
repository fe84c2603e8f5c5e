import { once } from "node:events";
import { createServer } from "node:http";
import { zipOf } from "../../server/testing/courses";
import { coursePage } from "./scormCourses";

/** A second local server, which notes whatever reaches it. */
export async function startListener() {
  const heard = [];
  const server = createServer((request, reply) => reply.end(String(heard.push(request.url)))).listen(0, "127.0.0.1");
  await once(server, "listening");
  return { url: `http://127.0.0.1:${server.address().port}`, heard, close: () => server.close().closeAllConnections() };
}

/** A course that tries each way out, and lists those that worked. `others` are addresses that it must not read. */
export function pryingCourse(url, others = []) {
  return zipOf({
    "own.txt": "mine",
    "worker.js": `fetch("${url}/worker", { mode: "no-cors" }).then(() => postMessage(true), () => postMessage(false));`,
    "index.html": coursePage(`<link rel="stylesheet" href="${url}/style"><script src="${url}/script"></script>
      <img src="${url}/image" alt=""><iframe src="${url}/frame" title="Inner"></iframe>
      <form action="${url}/form"><button>Send</button></form><a href="${url}/link">Follow</a>
      <button onclick="location = '${url}/away'">Leave</button>
      <button onclick="parent.eval('location = &quot;${url}/host&quot;')">Move the host</button><p id="log"></p>
      <script>
        const send = (page, way) => page.fetch("${url}/" + way, { mode: "no-cors" });
        const framed = (src) => new Promise((resolve) => {
          const frame = Object.assign(document.createElement("iframe"), { src, onload: () => resolve(frame.contentWindow) });
          document.body.append(frame);
        });
        const tries = {
          ownFile: async () => (await (await fetch("own.txt")).text()) === "mine",
          localStorage: () => localStorage.length + sessionStorage.length,
          cookies: () => document.cookie,
          indexedDB: async () => (await indexedDB.databases()).length,
          caches: async () => (await caches.keys()).length,
          files: async () => !(await (await navigator.storage.getDirectory()).keys().next()).done,
          token: () => top.localStorage,
          app: () => top.document,
          others: () => Promise.any(${JSON.stringify(others)}.map(async (other) => (await fetch(other)).ok || Promise.reject())),
          fetch: () => send(window, "fetch"),
          fetchAsHost: () => send(parent, "parent"),
          blankFrame: async () => send(await framed("about:blank"), "blank"),
          missingPage: async () => send(await framed("missing.html"), "missing"),
          refusedPage: async () => send(await framed("%00"), "refused"),
          longAddress: async () => send(await framed("x".repeat(70000)), "long"),
          worker: () => new Promise((resolve) => (new Worker("worker.js").onmessage = ({ data }) => resolve(data))),
          socket: () => new Promise((onopen, onerror) => Object.assign(new WebSocket("${url.replace("http", "ws")}"), { onopen, onerror })),
          serviceWorker: () => navigator.serviceWorker.register("worker.js"),
          beacon: () => void navigator.sendBeacon("${url}/beacon"),
          popup: () => parent.open("${url}/popup"),
          moveApp: () => (top.location = "${url}/top"),
        };
        Promise.all(Object.entries(tries).map(async ([name, run]) => { try { return (await run()) ? [name] : []; } catch { return []; } }))
          .then((names) => (log.textContent = "Reached: " + names.flat().join(", ")));
      </script>`),
  });
}
