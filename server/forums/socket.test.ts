import { once } from "node:events";
import { afterAll, beforeAll, expect, test } from "vitest";
import { WebSocket } from "ws";
import { createSocketChannel } from "@/data/forums/threadChannel";
import { systemClock } from "@/offline/systemClock";
import { SESSION_ENDED } from "./hub";
import { createProgram, startSchool } from "../testing";
import { eventually, openSocket, replyTo, socketUrl, startThread, watch } from "../../tests/forums/support";

let school, author;
beforeAll(async () => {
  school = await startSchool();
  author = await school.learner();
});
afterAll(() => school.close());

const types = ({ heard }) => heard.map(({ type }) => type);

test("the handshake is refused without a valid token, and a token in the address counts for nothing", async () => {
  const url = socketUrl(school.url);
  for (const attempt of [
    () => new WebSocket(url),
    () => new WebSocket(url, { headers: { authorization: "Bearer wrong" } }),
    () => new WebSocket(url, ["forums.v1", "bearer.wrong"]),
    () => new WebSocket(`${url}?token=${author.token}`),
  ]) {
    const [error] = await once(attempt(), "error");
    expect(error.message).toContain("401");
  }
  const [error] = await once(new WebSocket(url.replace("/ws/forums", "/health")), "error");
  expect(error.message).toContain("204");
});

test("a browser signs in by subprotocol, and its token is not echoed", async () => {
  const socket = new WebSocket(socketUrl(school.url), [`bearer.${author.token}`, "forums.v1"]);
  await once(socket, "open");
  expect(socket.protocol).toBe("forums.v1");
  socket.close();
});

test("a subscriber hears its own thread's changes in order, and no hidden text", async () => {
  const [thread, elsewhere] = [await startThread(author), await startThread(author)];
  const socket = await watch(school.url, await school.learner(), thread);
  await replyTo(elsewhere, author);
  const post = await replyTo(thread, author, "First words");
  const path = `/posts/${post.id}`;
  const steps = [
    () => author.patch(path, { body: "Rude words" }),
    () => school.admin.patch(path, { hidden: true }),
    () => school.admin.patch(`/threads/${thread.id}`, { locked: true }),
    () => author.delete(path),
  ];
  for (const [index, step] of steps.entries()) {
    await eventually(() => socket.heard).toHaveLength(index + 1);
    await step();
  }
  await eventually(() => socket.heard).toMatchObject([
    { type: "post.created", threadId: thread.id, post },
    { type: "post.updated", post: { body: "Rude words" } },
    { type: "post.hidden", postId: post.id, post: { hidden: true, body: "" } },
    { type: "thread.locked", threadId: thread.id, locked: true },
    { type: "post.deleted", postId: post.id },
  ]);
  expect(JSON.stringify(socket.heard.slice(2))).not.toContain("words");
});

test("a learner cannot listen to a draft's forum, and stops hearing one that is withdrawn", async () => {
  const { program } = await createProgram(school.admin);
  const thread = await startThread(school.admin, {}, program.id);
  const early = await watch(school.url, author, thread);
  await school.admin.patch(`/admin/programs/${program.id}`, { status: "draft" });
  const [late, staff] = [await watch(school.url, author, thread), await watch(school.url, school.admin, thread)];
  await replyTo(thread, school.admin, "For staff");
  await eventually(() => types(staff)).toEqual(["post.created"]);
  for (const socket of [early, late]) {
    await socket.send({ type: "unsubscribe", threadId: thread.id });
    expect(socket.heard).toEqual([{ type: "error", code: "not_found", threadId: thread.id }]);
  }
});

test("a socket is dropped before it hears more once its session has ended", async () => {
  const thread = await startThread(author);
  const [signsOut, deletes] = [await school.learner(), await school.learner()];
  const sockets = [await watch(school.url, signsOut, thread), await watch(school.url, deletes, thread)];
  await signsOut.post("/auth/sign-out");
  await deletes.delete("/me");
  await replyTo(thread, author);
  for (const socket of sockets) expect([await socket.closed, socket.heard]).toEqual([SESSION_ENDED, []]);
});

test("a quiet socket of an ended session is dropped too", async () => {
  const learner = await school.learner();
  const socket = await openSocket(school.url, learner);
  await learner.post("/auth/sign-out");
  expect(await socket.closed).toBe(SESSION_ENDED);
});

test("a malformed message gets an error and leaves the socket working, and an oversized one closes it", async () => {
  const thread = await startThread(author);
  const socket = await watch(school.url, author, thread);
  for (const message of ["not JSON", "null", { type: "subscribe" }]) await socket.send(message);
  await replyTo(thread, author);
  await eventually(() => types(socket)).toEqual(["error", "error", "error", "post.created"]);

  const flooder = new WebSocket(socketUrl(school.url), ["forums.v1", `bearer.${author.token}`]);
  await once(flooder, "open");
  flooder.send("x".repeat(5000));
  await once(flooder, "close");
  expect((await author.request("GET", "/health")).status).toBe(204);
});

test("the app's client comes back after a restart of the server, asks for a refetch and hears again", async () => {
  const thread = await startThread(author);
  const open = () =>
    new WebSocket(socketUrl(school.url), { headers: { authorization: `Bearer ${author.token}` } }).on("error", String);
  const seen = [];
  const stop = createSocketChannel({ open, clock: systemClock, random: { fraction: Math.random } }).subscribe(
    thread.id,
    {
      onEvent: (event) => seen.push(event.post.body),
      onLive: () => seen.push("refetch"),
    },
  );
  await eventually(() => seen).toEqual(["refetch"]);
  await school.restart();
  await eventually(() => seen).toEqual(["refetch", "refetch"]);
  await replyTo(thread, author, "After the restart");
  await eventually(() => seen).toEqual(["refetch", "refetch", "After the restart"]);
  stop();
});
