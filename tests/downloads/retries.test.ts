import { expect, it } from "vitest";
import { limits } from "@/domain/limits";
import { enroll, quizLesson } from "../../server/testing";
import { always, inTurn, serverRefusal } from "../support/faultyProxy";
import { video } from "./programs";
import { MiB, setUpWorld } from "./world";

const world = setUpWorld();

it("waits as long as Retry-After asks", async () => {
  const { program } = await world.program(video(50_000));
  world.proxy.fault = inTurn("/media/", serverRefusal(429, { "Retry-After": "42" }));
  expect((await world.appWith(program)).waits).toContain(42_000);
});

it("starts the count afresh after a try that added bytes", async () => {
  const { program } = await world.program(video(MiB));
  const [error, part] = [serverRefusal(503), { cutAt: 100_000 }];
  world.proxy.fault = inTurn("/media/", error, error, error, part, error, error, part, error, error);
  await world.appWith(program);
  expect(world.callsFor("/media/")).toHaveLength(10);
});

it("does not fetch for ever when the device refuses every write", async () => {
  const { id, program } = await world.program(video(50_000));
  const app = world.launch();
  app.files.fault = ({ op }) => (op === "append" ? "fail" : undefined);
  await app.downloads.download(program);
  expect(await app.settled(id)).toBe("failed");
  expect(world.callsFor("/media/")).toHaveLength(4);
});

it("fails a package whose manifest never comes, and fetches it on retry", async () => {
  const { id, program } = await world.program(quizLesson());
  world.proxy.fault = always("/package", serverRefusal(500));
  const app = world.launch();
  await app.downloads.download(program);
  expect(await app.settled(id)).toBe("failed");
  expect(world.callsFor("/package")).toHaveLength(4);

  world.proxy.fault = () => undefined;
  await app.downloads.retry(id);
  expect(await app.settled(id)).toBe("done");
});

it("marks only the lesson of a 404, asks once, remembers it, and asks again on retry", async () => {
  const { id, program, lessons, paths } = await world.program(video(50_000), video(50_000));
  world.proxy.fault = always(paths[0]!, serverRefusal(404));
  const first = world.launch();
  await first.downloads.download(program);
  expect(await first.settled(id)).toBe("unavailable");
  await first.kill();

  const app = world.launch();
  expect(await app.settled(id)).toBe("unavailable");
  expect(lessons.map((lesson) => app.packageOf(id)?.lessons[lesson.id]?.status)).toEqual(["unavailable", "done"]);
  expect(world.callsFor(paths[0]!)).toHaveLength(1);

  world.proxy.fault = () => undefined;
  await app.downloads.retry(id);
  expect(await app.settled(id)).toBe("done");
});

it("fetches an unavailable lesson when it gets a new version", async () => {
  const { id, program, lessons, paths } = await world.program(video(50_000));
  world.proxy.fault = always(paths[0]!, serverRefusal(404));
  const app = world.launch();
  await app.downloads.download(program);
  await app.reaches(id, "unavailable");

  await world.replaceVideo(lessons[0]!.id, 60_000);
  await app.downloads.refresh();
  expect(await app.settled(id)).toBe("done");
  await world.expectExactly(app, id);
});

it("keeps a good local copy playing when the file of its update is a 404", async () => {
  const { id, program, lessons } = await world.program(video(50_000));
  const app = await world.appWith(program);
  await world.replaceVideo(lessons[0]!.id, 60_000);
  world.proxy.fault = always("/media/", serverRefusal(404));
  await app.downloads.refresh();
  await app.downloads.update(id);

  expect(await app.settled(id)).toBe("unavailable");
  expect(app.packageOf(id)?.lessons[lessons[0]!.id]?.saved).toBe(true);
  expect(await app.read(lessons[0]!.id)).toEqual(lessons[0]);
});

it("waits for sign-in after a 401, and the same user goes on from the same byte", async () => {
  const { id, program } = await world.program(video(2 * MiB));
  world.proxy.fault = inTurn("/media/", { stallAt: 1_200_000 });
  const first = world.launch();
  await first.downloads.download(program);
  await first.until(() => first.packageOf(id)?.doneBytes === 1_200_000);
  await world.learner.post("/auth/sign-out");
  first.fallSilent();
  expect(await first.settled(id)).toBe("needsSignIn");
  expect(first.rejections).toHaveLength(1);
  await first.downloads.stop();

  world.learner = await world.school.signIn(world.learner.email);
  const app = world.launch();
  await app.reaches(id, "done");
  expect(world.callsFor("/media/").map(({ from, status }) => [from, status])).toEqual([
    [0, 206],
    [1_200_000, 401],
    [1_200_000, 206],
  ]);
});

it("says that a learner who is not enrolled is not allowed, without retrying", async () => {
  const { id, program } = await world.program(quizLesson());
  const app = world.launch({ token: (await world.school.learner()).token });
  await app.downloads.download(program);
  expect(await app.settled(id)).toBe("notAllowed");
  expect(world.callsFor("/package")).toHaveLength(1);
});

it.each(["refresh", "enrollmentsChanged"] as const)("stops saying so on %s, once she has enrolled", async (event) => {
  const { id, program } = await world.program(quizLesson());
  const learner = await world.school.learner();
  const app = world.launch({ token: learner.token });
  await app.downloads.download(program);
  await app.reaches(id, "notAllowed");
  await enroll(learner, id);
  await app.downloads[event]();
  expect(await app.settled(id)).toBe("done");
});

it.each([
  ["lessons", limits.packageLessons + 1, 1],
  ["bytes", 1, limits.packageBytes + 1],
])("refuses a package of too many %s before fetching any file", async (_, count, sizeBytes) => {
  const { id, program, modules, lessons } = await world.program(video(50_000));
  const lesson = { ...lessons[0]!, files: [{ ...lessons[0]!.files[0]!, sizeBytes }] };
  const many = Array.from({ length: count }, (_, index) => ({ ...lesson, id: `lesson-${index}` }));
  const body = JSON.stringify({ program, modules, lessons: many });
  world.proxy.fault = always("/package", { answer: { status: 200, headers: { "X-Api-Version": "1" }, body } });
  const app = world.launch();
  await app.downloads.download(program);
  expect(await app.settled(id)).toBe("tooLarge");
  expect(world.callsFor("/media/")).toEqual([]);
});
