import { once } from "node:events";
import { createServer } from "node:http";
import { simulationLesson } from "../server/testing";
import { expectOnServer, openFirstLesson } from "./steps/enrolled";
import { downloadProgram, lessonPath, markComplete, simulationFrame } from "./steps/lessons";
import { expect, test } from "./support";

const simulation = (body) =>
  simulationLesson({ html: `<!doctype html><html lang="en"><title>Tender</title><body>${body}</body></html>` });
const press = (device, name) => simulationFrame(device.page).getByText(name, { exact: true }).click();

test("the complete message counts as an object or as JSON text, through each of the three channels", async ({
  school,
  device,
}) => {
  const calls = ["window.ReactNativeWebView", "window.parent", "window"].flatMap((channel) =>
    ["{ type: 'complete' }", "JSON.stringify({ type: 'complete', score: 3 })"].map(
      (message) => `${channel}.postMessage(${message}${channel.endsWith("View") ? "" : ", '*'"})`,
    ),
  );
  calls.push("window.postMessage({ type: 'complete' })");
  const pages = calls.map((call, index) => simulation(`<button onclick="${call}">Finish ${index}</button>`));
  const { learner } = await openFirstLesson(school, device, pages);
  for (const index of calls.keys()) {
    await press(device, `Finish ${index}`);
    await markComplete(device.page);
  }
  await expect.poll(async () => (await learner.get("/progress")).enrollments[0].status).toBe("completed");
});

test("other messages complete nothing, and neither does Mark complete", async ({ school, device }) => {
  const page = simulation(`<p>Started</p><script>
    for (const message of [null, undefined, 7, "complete", "{", { type: "progress" }, [{ type: "complete" }]]) parent.postMessage(message, "*");
  </script>`);
  const { learner, lessons } = await openFirstLesson(school, device, [page]);
  await expect(simulationFrame(device.page).getByText("Started")).toBeVisible();
  await device.page.evaluate(() => window.postMessage('{"type":"complete"}', "*"));
  await device.page.getByRole("button", { name: "Mark complete" }).click();
  await expect(device.page.getByText("Not yet")).toBeVisible();
  await expectOnServer(learner, lessons[0], { state: "inProgress" });
});

test("forms, links within the page and any script work, and a restart begins again", async ({ school, device }) => {
  const page = simulation(`<p id="log">Δημόσια &amp; "公共"</p><a href="#end">Skip</a><p id="end"></p>
    <form onsubmit="log.textContent = location.hash + ' ' + document.compatMode; return false"><button>Decide</button></form>`);
  await openFirstLesson(school, device, [page]);
  await press(device, "Skip");
  await press(device, "Decide");
  await expect(simulationFrame(device.page).getByText("#end CSS1Compat")).toBeVisible();
  await device.page.getByRole("button", { name: "Restart simulation" }).click();
  await expect(simulationFrame(device.page).getByText('Δημόσια & "公共"')).toBeVisible();
});

test("a simulation reaches no storage and no network, and cannot navigate", async ({ school, device }) => {
  const heard = [];
  const outside = createServer((request, reply) => reply.end(String(heard.push(request.url)))).listen(0, "127.0.0.1");
  await once(outside, "listening");
  const url = `http://127.0.0.1:${outside.address().port}`;
  const page = simulation(`<link rel="stylesheet" href="${url}/style"><script src="${url}/script"></script>
    <img src="${url}/image" alt=""><iframe src="${url}/frame" title="Inner"></iframe>
    <form action="${url}/form"><button>Send</button></form><button onclick="location = '${url}/away'">Leave</button><p id="log"></p>
    <script>
      const tries = {
        localStorage: () => localStorage.length,
        indexedDB: () => indexedDB.open("any"),
        cookies: () => document.cookie,
        files: () => navigator.storage.getDirectory(),
        app: () => top.document.title,
        fetch: () => fetch("${url}/fetch", { mode: "no-cors" }),
        popup: () => open("${url}/popup").name,
        navigateApp: () => (top.location = "${url}/top"),
        webRtc: () => new RTCPeerConnection(),
      };
      Promise.all(Object.entries(tries).map(async ([name, run]) => { try { await run(); return name; } catch { return ""; } }))
        .then((names) => (log.textContent = "Allowed: [" + names.join("") + "]"));
    </script>`);

  try {
    await openFirstLesson(school, device, [page]);
    const log = simulationFrame(device.page).locator("#log");
    for (const exit of ["Send", "Leave"]) {
      await expect(log).toHaveText("Allowed: []");
      const refused = device.page.waitForEvent("console", (message) =>
        /form-action|Framing|to frame/.test(message.text()),
      );
      await simulationFrame(device.page).getByText(exit).click({ noWaitAfter: true });
      await refused;
      if (exit === "Leave") await expect(device.page.getByText("tried to open another page")).toBeVisible();
      await device.page.getByRole("button", { name: "Restart simulation" }).click();
    }
    await expect(log).toHaveText("Allowed: []");
    expect(heard).toEqual([]);
  } finally {
    outside.close();
  }
});

test("a link inside a simulation does not replace it, also offline after a restart", async ({ school, device }) => {
  const page = simulation(`<a href="rules.html"><b>Rules</b></a> <a href="">Again</a> <input aria-label="Bid">
    <a href="done.html" onclick="parent.postMessage({ type: 'complete' }, '*'); return false">Finish</a>`);
  const { lessons } = await openFirstLesson(school, device, [page]);
  await downloadProgram(device, lessons[0]);
  await device.goOffline();
  await device.reopen(lessonPath(lessons[0]));
  const bid = simulationFrame(device.page).getByLabel("Bid");
  await bid.fill("40,000");
  await press(device, "Again");
  await press(device, "Rules");
  await expect(device.page.getByRole("status").filter({ hasText: "do not open" })).toContainText("rules.html");
  await expect(bid).toHaveValue("40,000");
  await press(device, "Finish");
  await expect(device.page.getByText("All done here")).toBeVisible();
});
