import {
  FRAME_ATTRIBUTES,
  MEMBERS_FOLDER,
  WITH_WORKER,
  WORKER_FILE,
  type FromHost,
  type Launch,
  type ToHost,
} from "@/domain/coursePlayer";
import { isKept } from "@/domain/learning/scoRuntime";
import { noteLastWords, readLastWords } from "./lastWords";
import { watchPages } from "./pages";
import type { StartApi } from "./scormApi";
import { clearStorage } from "./storage";

const { port1: app, port2 } = new MessageChannel();
const tell = (message: FromHost): void => app.postMessage(message);
parent.postMessage("hello", "*", [port2]);
// A course looks for the SCORM API in each parent, and many crash on meeting another origin.
Object.assign(window, { parent: window });

async function startWorker(): Promise<void> {
  if (location.search !== WITH_WORKER) return;
  const workers = navigator.serviceWorker;
  workers.onmessage = ({ data, ports }) => app.postMessage(data, [...ports]);
  if (workers.controller) return;
  const { installing } = await workers.register(`/${WORKER_FILE}`);
  await new Promise((resolve, reject) => {
    void workers.ready.then(resolve);
    installing?.addEventListener("statechange", () => installing.state === "redundant" && reject(new Error()));
  });
}

function loadApi({ standard }: Launch): Promise<StartApi> {
  return new Promise((resolve, reject) => {
    const script = Object.assign(document.createElement("script"), { src: `${standard}.js`, onerror: reject });
    script.onload = () => resolve(window.startScormApi);
    document.head.append(script);
  });
}

const ready = startWorker();
const frame = document.createElement("iframe");

async function launch(order: Launch): Promise<void> {
  const lastWords = readLastWords(order);
  for (const [name, value] of Object.entries(lastWords)) tell({ type: "set", name, value });
  const [startApi] = await Promise.all([order.standard !== "html" && loadApi(order), clearStorage(), ready]);
  const cmi = { ...order.cmi, ...lastWords };
  const note = noteLastWords({ ...order, cmi });
  if (startApi)
    startApi(cmi, (message) => {
      tell(message);
      if (message.type === "set" && isKept(order.standard, message.name)) note(message.name, message.value);
    });
  document.documentElement.lang = order.language;
  document.title = frame.title = order.title;
  for (const [name, value] of Object.entries(FRAME_ATTRIBUTES)) frame.setAttribute(name, value);
  frame.src = `${MEMBERS_FOLDER}/${order.href}`;
  document.body.append(frame);
  watchPages(frame, tell);
}

/** Leaving the page, unlike removing its frame, runs every handler in which a course may report. */
async function close(): Promise<void> {
  const page = frame.contentWindow;
  if (page) {
    await new Promise((resolve) => {
      frame.onload = resolve;
      page.location.replace("about:blank");
    });
  }
  await clearStorage();
  tell({ type: "closed" });
}

const fail = (): void => tell({ type: "failed" });
ready.then(() => tell({ type: "ready" }), fail);
app.onmessage = ({ data }: MessageEvent<ToHost>) => void (data.type === "launch" ? launch(data) : close()).catch(fail);
