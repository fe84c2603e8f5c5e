import { hash } from "node:crypto";
import { readdirSync } from "node:fs";
import { get } from "node:http";
import { join } from "node:path";
import { zipOf } from "../../server/testing/courses";
import { pryingCourse, startListener } from "../support/pryingCourse";
import { coursePage, scoCourse } from "../support/scormCourses";
import { killApp, launchApp, signIn, until } from "./support/app";
import { startSchoolProcess } from "./support/school";

let school;

beforeAll(async () => {
  school = await startSchoolProcess();
  phone.serverUrl = school.url;
});
afterEach(killApp);
afterAll(() => school.close());

const lessonPath = ({ programId, id }) => `/lesson/${programId}/${id}`;

async function signedIn(...zips) {
  const enrolled = await school.enrolledLearner({ courses: zips.map((zip) => zip.toString("base64")) });
  const app = launchApp();
  await signIn(app, school, enrolled.learner.email);
  await app.see(enrolled.program.title);
  return { ...enrolled, app };
}

async function download(app, program) {
  app.router.push(`/program/${program.id}`);
  await app.press(/^Download for offline/);
  await app.see("Available offline");
}

const webViewOf = (app) => app.eventually(() => app.screen.UNSAFE_getByType("RNCWebView"));

/** Joins the mounted web view to a real browser, in both directions. */
async function showWebView(app) {
  const webView = await webViewOf(app);
  const { source, onMessage } = webView.props;
  const { Commands } = jest.requireActual("react-native-webview/lib/RNCWebViewNativeComponent");
  Commands.injectJavaScript = (_view, script) => school.injectScript(script);
  school.onViewMessage((data) => onMessage({ nativeEvent: { data } }));
  await school.showPage(source);
}

/** As another app on the phone could ask, with the path untouched. */
function ask(hostUrl, path, headers) {
  const { hostname, port } = new URL(hostUrl);
  return new Promise((resolve, reject) => {
    get({ hostname, port, path, headers, agent: false }, async (reply) => {
      const text = Buffer.concat(await reply.toArray()).toString();
      resolve({ status: reply.statusCode, headers: reply.headers, text });
    }).on("error", reject);
  });
}

test("a downloaded SCORM course plays in airplane mode, resumes after a kill, and reports on unload", async () => {
  const onUnload = `<script>onunload = () => page > 2 && set(cmi.completion, "completed");</script>`;
  let { app, program, lessons } = await signedIn(scoCourse("2004", onUnload));
  await download(app, program);

  phone.connect("none");
  app = launchApp(lessonPath(lessons[0]));
  await showWebView(app);
  expect(await school.courseText("h1")).toBe("Page 1, ab-initio, 0 kept");
  await school.pressInCourse("Next page");
  await app.eventually(() => app.screen.getByText("In progress", { includeHiddenElements: true }));

  app = launchApp(lessonPath(lessons[0]));
  await showWebView(app);
  expect(await school.courseText("h1")).toBe("Page 2, resume, 10000 kept");
  await school.pressInCourse("Next page");
  await app.press("Close course");
  await app.see("All done here");
  await until(() => expect(phone.courseServer).toBeUndefined());
});

test("under lighttpd a course finds another lesson, the app's files and a second server out of reach", async () => {
  const outside = await startListener();
  try {
    const other = zipOf({ "index.html": coursePage("Another lesson") });
    const stored = `${hash("sha256", coursePage("Another lesson"))}.html`;
    const others = [stored, `/${stored}`, `../${stored}`, `/player/..%2Fpackages/${stored}`, `${school.url}/health`];
    const { app, program, lessons } = await signedIn(pryingCourse(outside.url, others), other);
    await download(app, program);
    expect(readdirSync(phone.folder, { recursive: true }).some((path) => path.endsWith(stored))).toBe(true);
    app.router.push(lessonPath(lessons[0]));
    await showWebView(app);
    expect(await school.courseText("#log")).toBe("Reached: ownFile");
    await school.pressInCourse("Leave");
    await app.see("The course tried to open another page");
    expect(outside.heard).toEqual([]);
  } finally {
    outside.close();
  }
});

test("a course that is not downloaded is fetched, and lighttpd finds each member as a browser may spell it", async () => {
  const members = {
    "index.html": coursePage("Start"),
    "Data/Text.json": '"upper"',
    "data/text.json": '"lower"',
    "same.css": "/**/",
    "same.js": "/**/",
    "Zażółć (1) [a+b] $1 & 100%.txt": "odd name",
    "part/index.htm": "Part",
    "empty.txt": "",
  };
  const { app, lessons } = await signedIn(zipOf(members));
  app.router.push(lessonPath(lessons[0]));
  const webView = await webViewOf(app);
  const { uri } = webView.props.source;
  const hostUrl = /<iframe src="([^"]+)"/.exec((await ask(uri, new URL(uri).pathname)).text)[1];
  const root = new URL("course/", hostUrl).pathname;
  async function found(address, headers) {
    const reply = await ask(hostUrl, root + address, headers);
    expect(reply.headers["content-security-policy"]).toContain("default-src 'self'");
    return reply.status >= 400 ? reply.status : `${reply.headers["content-type"]} ${reply.text}`;
  }

  expect(await found("Data/Text.json")).toBe('application/json "upper"');
  expect(await found("data/text.json?v=2")).toBe('application/json "lower"');
  expect(await found("SAME.CSS")).toBe("text/css /**/");
  expect(await found("same.js")).toMatch(/^\w+\/javascript /);
  const odd = "Zażółć (1) [a+b] $1 & 100%.txt";
  for (const address of [encodeURIComponent(odd), encodeURI(odd.normalize("NFD")), encodeURI(odd.toUpperCase())]) {
    expect([address, await found(address)]).toEqual([address, "text/plain odd name"]);
  }
  expect(await found("part/")).toBe("text/html Part");
  expect(await found("empty.txt")).toBe("text/plain ");
  expect(await found("part/index.htm", { range: "bytes=1-2" })).toBe("text/html ar");
  expect(await found("missing.png")).toBe(404);
  expect((await ask(hostUrl, "/guess/course/index.html")).status).toBe(404);
  expect((await ask(uri, `${root}index.html`)).status).toBe(404);
  expect(readdirSync(join(phone.folder, "Caches", "course")).filter((name) => name.endsWith(".part"))).toEqual([]);

  for (const [url, allowed] of [
    [hostUrl, true],
    [`${school.url}/`, false],
    ["file:///data/", false],
  ]) {
    webView.props.onShouldStartLoadWithRequest({ nativeEvent: { url, lockIdentifier: 1 } });
    expect([url, phone.navigationAllowed]).toEqual([url, allowed]);
  }

  await app.leave();
  app.comeBack();
  await until(async () => expect(await found("same.js")).toMatch(/^\w+\/javascript /));
});

test("without the native server, as in Expo Go, the lesson says so and the program still downloads", async () => {
  phone.ownBuild = false;
  const { app, program, lessons } = await signedIn(scoCourse("1.2"));
  await download(app, program);
  app.router.push(lessonPath(lessons[0]));
  await app.see("This version of the app cannot open courses");
  await app.press("Close course");
  await app.see("Finish the course to complete this lesson");
});
