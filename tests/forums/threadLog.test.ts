import { expect, test } from "vitest";
import { createThreadLog } from "@/data/forums/threadLog";
import { applyEvents, postEvent } from "@/domain/forums";
import { createMemoryChannel } from "./memoryChannel";

const post = (position, more = {}) => ({
  id: `p${position}`,
  threadId: "t",
  position,
  authorId: "a",
  authorName: "Learner",
  body: `Text ${position}`,
  hidden: false,
  createdAt: "2027-01-01T00:00:00.000Z",
  ...more,
});
const hidden = (position) => post(position, { hidden: true, body: "" });

function following(fetched) {
  const channel = createMemoryChannel();
  const log = createThreadLog();
  const refetches = [];
  const stop = log.follow(channel, "t", () => new Promise((resolve) => refetches.push(resolve)));
  const bodies = (pages = fetched) => applyEvents(pages, log.events.get()).map(({ body }) => body);
  const finishRefetch = async (succeeded) => void (await refetches.at(-1)(succeeded));
  return { channel, log, stop, bodies, finishRefetch };
}

test("a live reply shows although the pages before it are not loaded", () => {
  const { channel, bodies } = following([post(1)]);
  channel.emit(postEvent("post.created", post(5000)));
  expect(bodies()).toEqual(["Text 1", "Text 5000"]);
});

test("a reply heard from the socket, the server's answer and a page shows once", () => {
  const { channel, log, bodies } = following([post(1), post(2)]);
  channel.emit(postEvent("post.created", post(2)));
  log.record(postEvent("post.created", post(2)));
  expect(bodies()).toEqual(["Text 1", "Text 2"]);
});

test("a page fetched before a post was hidden does not bring its text back", async () => {
  const { channel, bodies, finishRefetch } = following([]);
  channel.emit(postEvent("post.updated", hidden(1)));
  await finishRefetch(true);
  expect(bodies([post(1)])).toEqual([""]);
});

test("the author's late answer does not undo a hiding or a deletion", () => {
  const { channel, log, bodies } = following([]);
  for (const position of [1, 2]) channel.emit(postEvent("post.created", post(position)));
  channel.emit(postEvent("post.updated", hidden(1)));
  channel.emit({ type: "post.deleted", threadId: "t", postId: "p2" });
  for (const position of [1, 2]) log.record(postEvent("post.created", post(position)));
  expect(bodies()).toEqual([""]);
});

test("a post deleted during an outage goes with the refetch, and stays if that fails", async () => {
  const { channel, bodies, finishRefetch } = following([post(1)]);
  channel.emit(postEvent("post.created", post(2)));
  channel.reconnect();
  await finishRefetch(false);
  expect(bodies()).toEqual(["Text 1", "Text 2"]);
  channel.reconnect();
  await finishRefetch(true);
  expect(bodies()).toEqual(["Text 1"]);
});

test("an edit of a post that is not loaded does not put it out of place, and a closed thread hears nothing", () => {
  const { channel, stop, bodies } = following([post(1)]);
  channel.emit(postEvent("post.updated", post(900)));
  stop();
  channel.emit(postEvent("post.created", post(901)));
  expect(bodies()).toEqual(["Text 1"]);
});
