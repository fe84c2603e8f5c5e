import { scormZip } from "../../server/testing/courses";

const NAMES = {
  "1.2": {
    api: "API",
    calls: ["LMSInitialize", "LMSGetValue", "LMSSetValue", "LMSFinish"],
    elements: { bookmark: "cmi.core.lesson_location", entry: "cmi.core.entry", score: "cmi.core.score.raw" },
    statuses: { completion: "cmi.core.lesson_status", success: "cmi.core.lesson_status" },
  },
  2004: {
    api: "API_1484_11",
    calls: ["Initialize", "GetValue", "SetValue", "Terminate"],
    elements: { bookmark: "cmi.location", entry: "cmi.entry", score: "cmi.score.raw" },
    statuses: { completion: "cmi.completion_status", success: "cmi.success_status" },
  },
};

export const coursePage = (body) =>
  `<!doctype html><html lang="en"><meta charset="utf-8"><title>Course</title><body>${body}</body></html>`;

/** A SCO that counts its pages, and never commits or sets `exit`. `extra` may use `get`, `set`, `finish` and `cmi`. */
export function scoPage(version, extra = "") {
  const { api, calls, elements, statuses } = NAMES[version];
  const [initialize, get, set, finish] = calls;
  return coursePage(`<main><h1 id="place"></h1>
    <button onclick="turn(page + 1)">Next page</button>
    <button onclick="set(cmi.score, 85); set(cmi.success, 'passed')">Pass</button></main>
    <script>
      let holder = window;
      while (!holder.${api} && holder.parent !== holder) holder = holder.parent;
      const api = holder.${api}, cmi = ${JSON.stringify({ ...elements, ...statuses })};
      const get = (name) => api.${get}(name), set = (name, value) => api.${set}(name, value), finish = () => api.${finish}("");
      api.${initialize}("");
      let page = Number(get(cmi.bookmark) || 1);
      place.textContent = "Page " + page + ", " + get(cmi.entry) + ", " + get("cmi.suspend_data").length + " kept";
      function turn(to) {
        set(cmi.bookmark, (page = to));
        set("cmi.suspend_data", "ž".repeat(page * 5000));
        place.textContent = "Page " + page;
      }
    </script>${extra}`);
}

export const scoCourse = (version, extra = "", item = {}) =>
  scormZip(version, { "index.html": scoPage(version, extra) }, [{ href: "index.html", ...item }]);
