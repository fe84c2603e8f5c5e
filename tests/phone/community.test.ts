import { request } from "node:http";
import { killApp, launchApp, signIn } from "./support/app";
import { startSchoolProcess } from "./support/school";

let school;
let sockets;
let mockPermission;
let mockLastTap;

// What the user decides in the system's own dialogs, laid over the library.
jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications"),
  getPermissionsAsync: async () => mockPermission,
  requestPermissionsAsync: async () => (mockPermission = { status: "denied", granted: false, canAskAgain: false }),
  getLastNotificationResponse: () => mockLastTap,
  clearLastNotificationResponse: () => void (mockLastTap = null),
}));

beforeAll(async () => {
  school = await startSchoolProcess();
  phone.serverUrl = school.url;
});
beforeEach(() => {
  // Android says "denied" before it has ever asked.
  mockPermission = { status: phone.android ? "denied" : "undetermined", granted: false, canAskAgain: true };
  mockLastTap = null;
  sockets = [];
  globalThis.WebSocket = function (url, _protocols, { headers }) {
    sockets.push(Object.assign(this, { url, headers, send() {}, close() {} }));
  };
});
afterEach(killApp);
afterAll(() => school.close());

async function signedIn() {
  const { learner, program } = await school.enrolledLearner();
  const app = launchApp();
  await signIn(app, school, learner.email);
  await app.see(program.title);
  return { app, program };
}

test("a refused permission leads to the settings, and allowing it there schedules the reminders", async () => {
  const { app, program } = await signedIn();
  const body = { title: "Report", dueAt: new Date(Date.now() + 100 * 3_600_000).toISOString() };
  await school.adminPost({ path: `/admin/programs/${program.id}/assignments`, body });
  app.router.push("/inbox");
  await app.press("Allow reminders");
  await app.press("Open settings");
  expect(jest.requireActual("react-native").Linking.openSettings).toHaveBeenCalled();
  expect(phone.reminders).toEqual([]);

  mockPermission = { status: "granted", granted: true, canAskAgain: true };
  app.moveTo("active");
  await app.eventually(() => expect(phone.reminders).toHaveLength(2));
  expect(app.screen.queryByText("Open settings")).toBeNull();
});

test("the tap on a reminder that starts the app opens its target", async () => {
  await signedIn();
  mockLastTap = { notification: { request: { content: { data: { targetRoute: "/forum/general" } } } } };
  await launchApp().see("New thread");
  expect(mockLastTap).toBeNull();
});

test("a draft of release 0.1.0 comes back, and damaged drafts or a damaged agenda stop nothing", async () => {
  const { app, program } = await signedIn();
  const body = { title: "Report", dueAt: new Date(Date.now() + 100 * 3_600_000).toISOString() };
  await school.adminPost({ path: `/admin/programs/${program.id}/assignments`, body });
  const stored = (value) => JSON.stringify({ format: 1, value });
  const keyOf = (pattern) => [...phone.storage.keys()].findLast((key) => pattern.test(key));
  await app.eventually(() => expect(keyOf(/\/agenda$/)).toBeDefined());
  const user = /^user\/\w+\//.exec(keyOf(/^user\//))[0];
  killApp();
  const values = { title: "Lots", body: "Typed last year", attachment: null, lesson: null };
  phone.storage.set(`${user}forum-draft/forums/general/threads`, stored({ values }));
  phone.storage.set(`${user}forum-draft/forums/${program.id}/threads`, stored({ values: { body: 7 } }));
  phone.storage.set(`${user}draft/forum/forums/${program.id}/threads`, '{"format":1,"val');
  phone.storage.set(keyOf(/\/agenda$/), stored({ assignments: null }));
  mockPermission = { status: "granted", granted: true, canAskAgain: true };

  const restarted = launchApp("/forum/general/new");
  await restarted.eventually(() => restarted.screen.getByDisplayValue("Typed last year"));
  await restarted.eventually(() => expect(phone.reminders).toHaveLength(2));

  const again = launchApp(`/forum/${program.id}/new`);
  await again.type("Title", "Thresholds");
  await again.type("Message", "Which apply?");
  await again.press("Post thread");
  await again.see("1 post");
  expect(phone.storage.get(`${user}draft/forum/forums/general/threads`)).toContain("Typed last year");
});

async function inOwnThread() {
  const { app } = await signedIn();
  app.router.push("/forum/general/new");
  await app.type("Title", "Framework agreements");
  await app.type("Message", "How long may one run?");
  await app.press("Post thread");
  await app.see("How long may one run?");
  const [thread] = (await school.get("/forums/general/threads")).items;
  return { app, thread, socket: sockets.at(-1) };
}

test("a thread's socket carries the token as a header, and what it hears is shown", async () => {
  const { app, thread, socket } = await inOwnThread();
  expect(socket.url).toBe(`${school.url.replace("http", "ws")}/ws/forums`);
  expect(socket.headers.Authorization).toMatch(/^Bearer \S+$/);
  const [post] = (await school.get(`/threads/${thread.id}/posts`)).items;
  const hidden = { ...post, hidden: true, body: "" };
  socket.onmessage({
    data: JSON.stringify({ type: "post.hidden", threadId: thread.id, postId: post.id, post: hidden }),
  });
  await app.see("Removed by moderator");
});

test("deleting a post again, after the first answer was lost, takes it off the screen", async () => {
  const { app, thread, socket } = await inOwnThread();
  await app.type("Reply", "Four years.");
  await app.press("Send");
  const deleteButtons = () => app.screen.getAllByRole("button", { name: "Delete post" });
  await app.eventually(() => expect(deleteButtons()).toHaveLength(2));
  const [, reply] = (await school.get(`/threads/${thread.id}/posts`)).items;
  const firstTry = { method: "DELETE", headers: socket.headers };
  const lost = await new Promise((resolve) => request(`${school.url}/posts/${reply.id}`, firstTry, resolve).end());
  expect(lost.resume().statusCode).toBe(200);

  app.fire.press(deleteButtons()[1]);
  await app.press("Delete");
  await app.eventually(() => expect(app.screen.queryByText("Four years.")).toBeNull());
  expect(app.screen.queryByRole("alert")).toBeNull();
});
