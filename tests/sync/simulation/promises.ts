import { deepStrictEqual, ok, strictEqual } from "node:assert";
import { contentIdOf } from "@/domain/contentId";
import { mergeWork, NO_WORK, sameWork } from "@/domain/learning/merge";
import type { Certificate } from "@/domain/schemas/certificates";
import type { Page } from "@/domain/schemas/fields";
import type { Snapshot, Span } from "@/domain/schemas/progress";
import { courseOf, countWaiting, lessonStateOf, quizStatusOf, type SyncState } from "@/offline/sync";
import { prefixOf } from "../support/tab";
import { call, type User, type World } from "./world";

/** Played spans start and end on half seconds. */
function halfSeconds(spans: [file: string, span: Span][]): Set<string> {
  const played = new Set<string>();
  for (const [file, [from, to]] of spans) for (let at = from; at < to; at += 0.5) played.add(`${file} ${at}`);
  return played;
}

const within = (part: Set<string>, whole: Set<string>): boolean => [...part].every((item) => whole.has(item));

function devicesAgree(server: Snapshot, state: SyncState, world: World): void {
  strictEqual(countWaiting(state), 0, "Work still waits after the network healed.");
  strictEqual(state.storageFailure, undefined, "A storage failure outlived its cause.");
  const rows = [...state.progress.values()].filter(({ refused }) => !refused);
  deepStrictEqual(
    new Map(rows.map(({ lessonId, work }) => [lessonId, work])),
    new Map(
      server.progress.map(({ id: _id, userId: _user, programId: _program, lessonId, ...work }) => [lessonId, work]),
    ),
    "A device and the server disagree on progress.",
  );
  const attempts = [...state.attempts.values()].filter(({ refused }) => !refused);
  deepStrictEqual(
    new Map(
      attempts.map(({ pendingSync: _pending, stamp: _stamp, quizId: _quiz, passPercent: _mark, ...attempt }) => [
        attempt.id,
        attempt,
      ]),
    ),
    new Map(server.attempts.map(({ userId: _user, ...attempt }) => [attempt.id, attempt])),
    "A device and the server disagree on attempts.",
  );
  const course = courseOf(state, world.program.program.id);
  deepStrictEqual(course?.enrollment, server.enrollments[0], "A device and the server disagree on the enrollment.");
  strictEqual(course?.percent, server.enrollments[0]?.percent, "A device and the server disagree on the percent.");
}

/** What Home, Program detail and Progress would draw is the program as it is now, with the server's completions. */
function screensAreTrue(server: Snapshot, state: SyncState, { program }: World): void {
  const done = new Set(server.progress.filter((row) => row.state === "completed").map(({ lessonId }) => lessonId));
  const course = courseOf(state, program.program.id);
  deepStrictEqual(
    course?.lessons.map(({ id, contentId }) => [id, contentId, lessonStateOf(state, id) === "completed"]),
    program.lessons.map((lesson) => [lesson.id, contentIdOf(lesson), done.has(lesson.id)]),
    "A screen would list other lessons, versions or completions than the server has.",
  );
  strictEqual(course?.percent, server.enrollments[0]?.percent, "A screen would show another percent.");
  strictEqual(course?.awaitingCertificate, false, "A screen would promise a certificate that is not coming.");
}

/** The apps that ran through it all, and have only had screens come into view. */
export async function checkOpenApps(world: World): Promise<void> {
  for (const { session, tabs } of world.devices) {
    if (!session) continue;
    const server = await call<Snapshot>(world.school, session.user.token, "GET", "/progress");
    // Only a device that is signed out, or closed, may hold the enrollment that a restore took.
    if (server.enrollments.length === 0) continue;
    for (const { engine } of tabs) screensAreTrue(server, engine.state.get(), world);
  }
}

function lessonsKept(server: Snapshot, states: SyncState[], { story }: User, known: Set<string>): void {
  for (const [lessonId, { saved, tried, completed }] of story.lessons) {
    const row = server.progress.find((progress) => progress.lessonId === lessonId);
    if (!known.has(lessonId)) {
      const shown = states.some(({ progress }) => progress.get(lessonId)?.refused === "unknown_lesson");
      ok(
        !row && (shown || saved.timeSpentSec + saved.spans.length + saved.texts.length === 0),
        "Work on an unknown lesson is not visibly refused.",
      );
      continue;
    }
    const { positionSec = 0, timeSpentSec = 0, watched = {}, reflections = [] } = row ?? {};
    ok(positionSec >= saved.positionSec, "A saved position is lost.");
    ok(timeSpentSec >= saved.timeSpentSec, "Saved time is lost.");
    ok(timeSpentSec <= tried.timeSpentSec, "Time counts twice.");
    const played = halfSeconds(
      Object.entries(watched).flatMap(([file, spans]) => spans.map((span): [string, Span] => [file, span])),
    );
    ok(within(halfSeconds(saved.spans), played), "A played span is lost.");
    ok(within(played, halfSeconds(tried.spans)), "A span that was never played counts.");
    const heirs = [...reflections.map(({ text }) => text), ...tried.discards];
    for (const text of saved.texts)
      ok(
        heirs.some((heir) => heir.startsWith(text)),
        "A saved reflection is lost.",
      );

    const excused = states.some(({ attempts }) =>
      [...attempts.values()].some((attempt) => attempt.lessonId === lessonId && attempt.passed && attempt.refused),
    );
    ok(!completed || excused || row?.state === "completed", "A lesson shown as completed is not so on the server.");
  }
}

function attemptsKept(server: Snapshot, states: SyncState[], { story }: User, { restored }: World): void {
  for (const { id, scorePercent } of server.attempts) {
    ok(story.attempts.get(id)?.scores.includes(scorePercent), "An attempt counts twice, or has another score.");
  }
  for (const [id, { lessonId, saved, maxAttempts }] of story.attempts) {
    if (!saved || server.attempts.some((attempt) => attempt.id === id)) continue;
    const codes = states.flatMap(({ attempts }) => attempts.get(id)?.refused ?? []);
    // The restore took its lesson, its version or the higher limit under which it was made.
    if (restored && codes.length > 0 && !codes.includes("not_enrolled") && !codes.includes("invalid")) continue;
    ok(codes.includes("quiz_locked"), "A saved attempt is lost.");
    const stored = server.attempts.filter((attempt) => attempt.lessonId === lessonId);
    ok(stored.length >= maxAttempts, "An attempt was refused while attempts were left.");
  }
}

/** Every device offers the attempts that a grant left, and none of them still holds a pass that would now count. */
function grantsApply(server: Snapshot, state: SyncState, { program }: World): void {
  for (const quiz of program.lessons.filter(({ type }) => type === "quiz")) {
    const taken = server.attempts.filter(({ lessonId }) => lessonId === quiz.id);
    const left = quiz.quizSettings!.maxAttempts + (server.enrollments[0]?.extraAttempts?.[quiz.id] ?? 0) - taken.length;
    ok(quizStatusOf(state, quiz).attemptsLeft >= left, "A device withholds a granted attempt.");
    const refusedPass = [...state.attempts.values()].some(
      ({ lessonId, passed, refused }) => lessonId === quiz.id && passed && refused === "quiz_locked",
    );
    ok(
      !refusedPass || left <= 0 || taken.some(({ passed }) => passed),
      "A pass stays refused though attempts are left.",
    );
  }
}

async function completionIsRight(server: Snapshot, { school, program }: World, { token }: User): Promise<void> {
  const completed = new Set(server.progress.filter(({ state }) => state === "completed").map((row) => row.lessonId));
  for (const { id, type } of program.lessons) {
    const passed = server.attempts.some((attempt) => attempt.lessonId === id && attempt.passed);
    if (type === "quiz") strictEqual(completed.has(id), passed, "A quiz's state does not follow from its attempts.");
  }
  const done = program.lessons.filter(({ id }) => completed.has(id)).length;
  const { status, percent } = server.enrollments[0]!;
  if (status === "active") strictEqual(percent, Math.floor((done * 100) / program.lessons.length), "Wrong percent.");
  strictEqual(status === "completed", percent === 100, "The status does not follow from the percent.");
  const { items } = await call<Page<Certificate>>(school, token, "GET", "/certificates");
  strictEqual(items.length, status === "completed" ? 1 : 0, "Not exactly one certificate for one completion.");
}

function nothingOfOthers(server: Snapshot, { devices, users }: World, user: User): void {
  const stored = devices.flatMap(({ disk }) => [...disk.data].filter(([key]) => key.startsWith(prefixOf(user.id))));
  const held = JSON.stringify([server, stored]);
  for (const other of users.filter((candidate) => candidate !== user)) {
    const traces = [other.id, other.mark, ...other.story.attempts.keys()];
    ok(!traces.some((trace) => held.includes(trace)), "One user holds another's data.");
  }
}

/** Holds at any moment: what a running app shows as sent is on the server. A later read would mend it unseen. */
export async function checkSentIsStored(world: World, user: User): Promise<void> {
  // A restore takes away what was sent, and a device cannot know before it reads.
  if (world.restored) return;
  const tabs = world.devices.flatMap((device) => (device.session?.user === user ? device.tabs : []));
  const sent = tabs.flatMap(({ engine }) => {
    const { progress, attempts } = engine.state.get();
    return [...progress.values(), ...attempts.values()].filter(({ pendingSync, refused }) => !pendingSync && !refused);
  });
  if (sent.length === 0) return;
  const server = await call<Snapshot>(world.school, user.token, "GET", "/progress");
  for (const item of sent) {
    const row = server.progress.find(({ lessonId }) => lessonId === item.lessonId) ?? NO_WORK;
    const stored =
      "work" in item ? sameWork(mergeWork(row, item.work), row) : server.attempts.some(({ id }) => id === item.id);
    ok(stored, "An item is shown as sent and is not on the server.");
  }
}

/** `states` are what each device that the user has used shows, once the network has healed. */
export async function checkPromises(world: World, user: User, states: SyncState[]): Promise<Snapshot> {
  const server = await call<Snapshot>(world.school, user.token, "GET", "/progress");
  const lessons = world.school.db.selectFrom("lessons").select("id").where("programId", "=", world.program.program.id);
  lessonsKept(server, states, user, new Set((await lessons.execute()).map(({ id }) => id)));
  attemptsKept(server, states, user, world);
  for (const state of states) {
    devicesAgree(server, state, world);
    screensAreTrue(server, state, world);
    grantsApply(server, state, world);
  }
  await completionIsRight(server, world, user);
  nothingOfOthers(server, world, user);
  return server;
}
