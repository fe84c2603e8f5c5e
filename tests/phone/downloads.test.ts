import { createHash } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { AppState } from "react-native";
import { createApi } from "@/data/api";
import { createConnection, SILENCE_MS } from "@/offline/connection";
import { createRangeFetcher } from "@/offline/packages/rangeFetcher";
import { withRetries } from "@/offline/packages/retries";
import { systemClock } from "@/offline/systemClock";
import { createFileStore } from "@/platform/files";
import { httpFetch } from "@/platform/http";

const content = Buffer.alloc(1_000_000, "a lecture ");
const sha256 = (bytes) => createHash("sha256").update(bytes).digest("hex");
const random = { uuid: () => "", fraction: () => 0 };

afterEach(() => {
  jest.restoreAllMocks();
  AppState.currentState = "active";
  phone.onWrite = phone.beforeFirstRead = undefined;
});

function moveTo(state) {
  AppState.currentState = state;
  for (const [event, listener] of AppState.addEventListener.mock.calls) if (event === "change") listener(state);
}

/** Fetches `content` into a file through the phone's own fetch and file store. The first reply may drop part-way. */
async function fetchContent({ dropAt = Infinity, clock = systemClock } = {}) {
  const starts = [];
  const server = createServer(({ url, headers }, reply) => {
    reply.setHeader("X-Api-Version", "1");
    if (url === "/health") return void reply.end("{}");
    const [start, last] = headers.range.match(/\d+/g).map(Number);
    const rest = content.subarray(start, last + 1);
    reply.writeHead(206, { "Content-Range": `bytes ${start}-`, "Content-Length": rest.length });
    if (starts.push(start) === 1 && dropAt < rest.length)
      reply.write(rest.subarray(0, dropAt), () => reply.socket.end());
    else reply.end(rest);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  phone.serverUrl = `http://127.0.0.1:${server.address().port}`;

  const connection = createConnection({ serverUrl: phone.serverUrl, fetch: httpFetch, clock, random });
  const api = createApi(connection);
  const files = createFileStore("users/one");
  const handle = await files.open("lecture");
  let length = 0;
  const incoming = {
    file: { path: "lecture.mp4", sizeBytes: content.length },
    gaps: () => (length < content.length ? [{ start: length, end: content.length }] : []),
    accept: (offset, bytes) => handle.write(offset, bytes).then(() => (length = offset + bytes.length)),
  };
  const fetchFile = createRangeFetcher(api, clock);
  try {
    await withRetries({ api, clock, random }, new AbortController().signal, (attempt) => fetchFile(incoming, attempt));
  } finally {
    connection.stop();
    server.close();
  }
  expect(sha256(await files.readBytes("lecture", 0, content.length))).toBe(sha256(content));
  return starts;
}

test.each(["before", "while"])("a write goes through when timers stop %s it waits for its turn", async (when) => {
  const handle = await createFileStore("users/one").open("a.part");
  jest.spyOn(globalThis, "setTimeout").mockImplementation(() => 0);
  phone.skippedMs += 1_000;
  if (when === "before") moveTo("background");
  const written = handle.write(0, new Uint8Array(10)).then(() => "written");
  if (when === "while") moveTo("background");
  await new Promise((resolve) => setImmediate(resolve));
  expect(await Promise.race([written, "halted"])).toBe("written");
});

test("small network events become large writes", async () => {
  const writes = [];
  phone.onWrite = (bytes) => writes.push(bytes);
  await fetchContent({ clock: { ...systemClock, after: () => () => {} } });
  expect(Math.min(...writes.slice(0, -1))).toBeGreaterThanOrEqual(65_536);
});

test("a drop in mid-stream costs no more than what was not yet read", async () => {
  const [, resumedAt] = await fetchContent({ dropAt: 300_000 });
  expect(resumedAt).toBeLessThanOrEqual(300_000);
});

test("a drop before the first read is not taken for the end, nor waited for without end", async () => {
  let endSilence;
  const clock = {
    ...systemClock,
    after(ms, run) {
      if (ms < SILENCE_MS) return systemClock.after(0, run);
      endSilence = run;
      return () => {};
    },
  };
  phone.beforeFirstRead = async (ended) => {
    phone.beforeFirstRead = undefined;
    await ended;
    if (!phone.android) setImmediate(endSilence);
  };
  expect((await fetchContent({ dropAt: 1_000, clock })).slice(0, 2)).toEqual([0, phone.android ? 1_000 : 0]);
});
