import { randomUUID } from "node:crypto";
import { WebSocket } from "ws";
import { SITE, softwareKey } from "../passkeys/softwareKey.testing";
import { NEXT_WEEK, type Scene } from "./accessScene";
import type { Answer } from "./client";
import { pdfBytes } from "./files";
import { quizLesson } from "./programs";

type Caller = Scene["callers"]["nobody"];
type Outcome = Pick<Answer, "status" | "bytes">;
type Statuses = [nobody: number, learner: number, otherLearner: number, admin: number];

export type Access = {
  /** The method and the pattern, as the route is registered. */
  route: string;
  statuses: Statuses;
  /** What stands in for `:id`, or for the pattern's file part. */
  id?: keyof Scene["ids"];
  file?: keyof Scene["files"];
  query?: string;
  body?: object | ((scene: Scene, caller: Caller) => object | Promise<object>);
  /** It changes who the callers are, as every DELETE is taken to, so the next row gets a new scene. */
  spendsScene?: boolean;
  /** For a request that is not plain JSON. */
  send?(scene: Scene, caller: Caller): Promise<Outcome>;
};

const anyone = (status = 200): Statuses => [status, status, status, status];
const signedIn = (status = 200): Statuses => [401, status, status, status];
const ADMINS: Statuses = [401, 403, 403, 200];
/** Others are not even told that it exists. */
const ADMINS_IN_SECRET: Statuses = [401, 404, 404, 200];
const LEARNER_AND_ADMINS: Statuses = [401, 200, 403, 200];
const OWNER: Statuses = [401, 200, 403, 403];
const NONE_OF_THEM: Statuses = [401, 403, 403, 403];

const row = (route: string, statuses: Statuses, rest?: Partial<Access>): Access => ({ route, statuses, ...rest });
const newAddress = (): string => `${randomUUID()}@example.org`;
const challengeOf = async (caller: Caller, path: string): Promise<string> =>
  (await caller.request<{ challenge?: string }>("POST", path)).body.challenge ?? "none";

async function codeBody({ school }: Scene): Promise<object> {
  const email = newAddress();
  await school.anonymous.post("/auth/start", { email });
  return { email, code: school.codeFor(email) };
}

async function passkeyProof(_scene: Scene, caller: Caller): Promise<object> {
  // A key that is on no account: the learner's own would make every caller the learner.
  return { credential: softwareKey().get({ ...SITE, challenge: await challengeOf(caller, "/auth/passkey/options") }) };
}

async function newPasskey(_scene: Scene, caller: Caller): Promise<object> {
  return {
    credential: softwareKey().create({ ...SITE, challenge: await challengeOf(caller, "/me/passkeys/options") }),
  };
}

function handshake({ school }: Scene, { token }: Caller): Promise<Outcome> {
  const socket = new WebSocket(`${school.url}/ws/forums`, {
    headers: token ? { authorization: `Bearer ${token}` } : {},
  });
  return new Promise<Outcome>((resolve, reject) => {
    const answered = (status = 0): void => resolve({ status, bytes: Buffer.alloc(0) });
    socket.on("open", () => answered(101)).on("error", reject);
    socket.on("unexpected-response", (_request, response) => answered(response.statusCode));
  }).finally(() => socket.terminate());
}

function upload(purpose: "lesson" | "forum"): Partial<Access> {
  return { query: `purpose=${purpose}`, send: (_scene, caller) => caller.tryUpload(pdfBytes(), "file.pdf", purpose) };
}

function fileRows(file: keyof Scene["files"], statuses: Statuses): Access[] {
  const body = ({ files }: Scene): object => ({ path: files[file] });
  return [row("GET /media/*", statuses, { file }), row("POST /media-links", statuses, { file, body })];
}

const title = { title: "A title" };
const post = { body: "A post" };
const program = { ...title, description: "", areaIds: [], level: "beginner", hours: 1 };

/** Every route, with the status that each of four callers gets. A new route needs a row here. */
export const accessTable: Access[] = [
  row("GET /languages", anyone()),
  row("GET /languages/:id", anyone(), { id: "language" }),
  row("GET /health", anyone(204)),
  row("GET /ready", anyone(204)),
  // The web app's files. Beside them it has nothing to give.
  row("GET /*", anyone(404), { send: (_scene, caller) => caller.request("GET", "/school.sqlite") }),
  row("GET /manifest.webmanifest", anyone()),
  row("GET /school", anyone()),
  row("GET /course-player/origin", anyone()),
  row("GET /course-player/files", anyone()),
  row("GET /openapi.json", signedIn()),
  row("GET /.well-known/apple-app-site-association", anyone()),
  row("GET /.well-known/assetlinks.json", anyone()),

  row("POST /auth/start", anyone(204), { body: () => ({ email: newAddress() }) }),
  row("POST /auth/code", anyone(), { body: codeBody }),
  row("POST /auth/passkey/options", anyone()),
  row("POST /auth/passkey", anyone(400), { body: passkeyProof }),
  row("POST /auth/sign-out", signedIn(204), { spendsScene: true }),
  row("GET /me", signedIn()),
  row("PATCH /me", signedIn(), { body: { level: "advanced" } }),
  row("DELETE /me", signedIn()),
  row("POST /me/stored-accounts", signedIn(), { body: { accounts: [] } }),
  row("GET /me/export", signedIn()),
  row("GET /me/passkeys", signedIn()),
  row("POST /me/passkeys/options", signedIn()),
  row("POST /me/passkeys", signedIn(), { body: newPasskey }),
  row("DELETE /me/passkeys/:id", [401, 204, 404, 404], { id: "passkey" }),

  row("GET /areas", signedIn()),
  row("GET /published-programs", signedIn()),
  row("GET /programs", signedIn()),
  row("GET /programs", signedIn(), { query: "status=draft&format=caseStudy" }),
  row("GET /programs/:id", signedIn(), { id: "program" }),
  row("GET /programs/:id", ADMINS_IN_SECRET, { id: "draft" }),
  row("GET /programs/:id/package", LEARNER_AND_ADMINS, { id: "program" }),
  row("GET /programs/:id/package", ADMINS_IN_SECRET, { id: "draft" }),
  row("GET /programs/:id/package/index", LEARNER_AND_ADMINS, { id: "program" }),
  row("GET /programs/:id/package/index", ADMINS_IN_SECRET, { id: "draft" }),
  row("GET /lessons/:id", LEARNER_AND_ADMINS, { id: "lesson" }),
  row("GET /recommendations", signedIn()),
  row("GET /agenda", signedIn()),
  row("POST /enrollments", signedIn(), {
    id: "program",
    spendsScene: true,
    body: ({ ids }) => ({ programId: ids.program }),
  }),
  row("POST /enrollments", [401, 404, 404, 409], { id: "draft", body: ({ ids }) => ({ programId: ids.draft }) }),
  row("DELETE /enrollments/:id", OWNER, { id: "unstartedEnrollment" }),

  row("POST /media", ADMINS, upload("lesson")),
  row("POST /media", signedIn(), upload("forum")),
  ...fileRows("lesson", LEARNER_AND_ADMINS),
  ...fileRows("draft", ADMINS),
  ...fileRows("attachment", signedIn()),
  ...fileRows("hiddenAttachment", NONE_OF_THEM),

  row("GET /progress", signedIn()),
  row("GET /progress/changes", signedIn()),
  row("POST /admin/enrollments/:id/attempts", ADMINS, {
    id: "enrollment",
    body: ({ ids }) => ({ lessonId: ids.quiz }),
  }),
  row("PUT /progress/enrollments", signedIn(), {
    body: ({ ids }) => ({ enrollments: [{ programId: ids.draft, status: "active", startedAt: NEXT_WEEK }] }),
  }),
  row("PUT /progress", signedIn(), {
    body: ({ ids }) => ({
      progress: [{ lessonId: ids.lesson, state: "inProgress", positionSec: 0, timeSpentSec: 1, updatedAt: NEXT_WEEK }],
      attempts: [],
    }),
  }),
  row("GET /certificates", signedIn()),
  ...fileRows("certificate", LEARNER_AND_ADMINS),

  row("GET /forums", signedIn()),
  ...(
    [
      ["program", signedIn()],
      ["draft", ADMINS_IN_SECRET],
    ] as const
  ).flatMap(([id, statuses]) => [
    row("GET /forums/:id", statuses, { id }),
    row("GET /forums/:id/threads", statuses, { id }),
    row("POST /forums/:id/threads", statuses, { id, body: { ...title, ...post } }),
  ]),
  ...(
    [
      ["thread", signedIn()],
      ["draftThread", ADMINS_IN_SECRET],
    ] as const
  ).flatMap(([id, statuses]) => [
    row("GET /threads/:id", statuses, { id }),
    row("GET /threads/:id/posts", statuses, { id }),
    row("POST /threads/:id/posts", statuses, { id, body: post }),
  ]),
  row("PATCH /threads/:id", NONE_OF_THEM, { id: "thread", body: { locked: true } }),
  row("PATCH /posts/:id", NONE_OF_THEM, { id: "post", body: { hidden: true } }),
  row("PATCH /posts/:id", OWNER, { id: "post", body: post }),
  row("PATCH /posts/:id", [401, 404, 404, 403], { id: "draftPost", body: post }),
  row("DELETE /posts/:id", OWNER, { id: "post" }),
  row("GET /ws/forums", signedIn(101), { send: handshake }),

  row("GET /notifications/unread", signedIn()),
  row("GET /notifications", signedIn()),
  row("PATCH /notifications/:id", [401, 200, 404, 404], { id: "notification", body: { read: true } }),
  row("POST /notifications/read", signedIn(204)),

  row("POST /admin/areas", ADMINS, { body: () => ({ name: randomUUID() }) }),
  row("PATCH /admin/areas/:id", ADMINS, { id: "area", body: { icon: "gavel" } }),
  row("GET /admin/school", ADMINS),
  row("PATCH /admin/school", ADMINS, { body: { contact: "The office" } }),
  row("POST /admin/certificates/:id/reissue", ADMINS, { id: "certificate" }),
  row("POST /admin/certificates/:id/revoke", ADMINS, { id: "certificate", spendsScene: true }),
  row("GET /verify/:id", anyone(), { id: "verifyCode" }),
  row("GET /admin/programs", ADMINS),
  row("POST /admin/programs", ADMINS, { body: program }),
  row("GET /admin/programs/:id", ADMINS, { id: "program" }),
  row("PATCH /admin/programs/:id", ADMINS, { id: "program", body: title }),
  row("POST /admin/programs/:id/copy", ADMINS, { id: "program" }),
  row("GET /admin/courses/:path", ADMINS, { file: "course" }),
  row("GET /course-files/:path", LEARNER_AND_ADMINS, { file: "course", query: "members=0" }),
  row("PUT /admin/programs/:id/order", [401, 403, 403, 204], { id: "program", body: {} }),
  row("POST /admin/programs/:id/modules", ADMINS, { id: "program", body: title }),
  row("PATCH /admin/modules/:id", ADMINS, { id: "module", body: title }),
  row("GET /admin/modules/:id/removal", ADMINS, { id: "module" }),
  row("DELETE /admin/modules/:id", ADMINS, { id: "emptyModule" }),
  row("POST /admin/modules/:id/lessons", ADMINS, { id: "module", body: quizLesson() }),
  row("PATCH /admin/lessons/:id", ADMINS, { id: "lesson", body: title }),
  row("GET /admin/programs/:id/conversions", ADMINS, { id: "program" }),
  row("POST /admin/lessons/:id/conversion", [401, 403, 403, 204], { id: "lesson" }),
  row("GET /admin/lessons/:id/removal", ADMINS, { id: "lesson" }),
  row("DELETE /admin/lessons/:id", ADMINS, { id: "lesson" }),
  row("POST /admin/programs/:id/assignments", ADMINS, { id: "program", body: { ...title, dueAt: NEXT_WEEK } }),
  row("PATCH /admin/assignments/:id", ADMINS, { id: "assignment", body: title }),
  row("DELETE /admin/assignments/:id", ADMINS, { id: "assignment" }),
  row("GET /admin/events", ADMINS),
  row("GET /admin/events/:id", ADMINS, { id: "event" }),
  row("POST /admin/events", ADMINS, { body: { ...title, startsAt: NEXT_WEEK, areaIds: ["procurement"] } }),
  row("PATCH /admin/events/:id", ADMINS, { id: "event", body: title }),
  row("DELETE /admin/events/:id", ADMINS, { id: "event" }),
  row("GET /admin/programs/:id/enrollments", ADMINS, { id: "program" }),
  row("POST /admin/questions/import", ADMINS, { body: { text: "Is it so? {T}" } }),
  row("POST /admin/programs/:id/learners", ADMINS, { id: "program", body: () => ({ text: newAddress() }) }),
  row("GET /admin/programs/:id/report.csv", ADMINS, { id: "program" }),
  row("GET /admin/report.csv", ADMINS),
  row("GET /admin/enrollments/:id", ADMINS, { id: "enrollment" }),
  row("POST /admin/enrollments/:id/certificate", ADMINS, { id: "unstartedEnrollment" }),
  row("DELETE /admin/enrollments/:id", [401, 403, 403, 204], { id: "unstartedEnrollment" }),
  row("GET /admin/programs/:id/totals", ADMINS, { id: "program" }),
  row("GET /admin/organisations", ADMINS),
  row("GET /admin/audit", ADMINS),
  row("GET /admin/users", ADMINS),
  row("POST /admin/users", ADMINS, { body: () => ({ email: newAddress() }) }),
  row("GET /admin/users/:id", ADMINS, { id: "learner" }),
  row("DELETE /admin/users/:id", [401, 403, 403, 204], { id: "learner" }),
  row("PATCH /admin/users/:id", ADMINS, { id: "learner", spendsScene: true, body: { role: "admin" } }),
];
