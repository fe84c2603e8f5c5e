import { once } from "node:events";
import { expect } from "vitest";
import { WebSocket } from "ws";
import { sendRound } from "../../server/jobs/scheduler";

export const startThread = (author, input = {}, forumId = "general") =>
  author.post(`/forums/${forumId}/threads`, { title: "A question", body: "Opening post", ...input });

export const replyTo = (thread, author, body = "A reply", more = {}) =>
  author.post(`/threads/${thread.id}/posts`, { body, ...more });

export async function allOf(user, path) {
  const items = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await user.get(`${path}${path.includes("?") ? "&" : "?"}cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.next;
  }
  return items;
}

export const postsOf = (thread, user, query = "") => allOf(user, `/threads/${thread.id}/posts${query}`);

export async function refusal(user, method, path, body) {
  const answer = await user.request(method, path, body);
  return [answer.status, answer.body?.error?.code];
}

/** Does now all that the scheduler would do in its own time. */
export async function sendAll(school) {
  while (await sendRound(school.server.school));
}

export const socketUrl = (serverUrl) => `${serverUrl.replace("http", "ws")}/ws/forums`;

export async function openSocket(serverUrl, user) {
  const socket = new WebSocket(socketUrl(serverUrl), { headers: { authorization: `Bearer ${user.token}` } });
  const heard = [];
  let pongs = 0;
  socket.on("message", (data) => {
    const message = JSON.parse(String(data));
    if (message.type === "pong") pongs += 1;
    else heard.push(message);
  });
  const closed = new Promise((resolve) => socket.on("close", resolve));
  await once(socket, "open");

  /** Resolves once the server has dealt with the message. */
  async function send(message) {
    const before = pongs;
    socket.send(typeof message === "string" ? message : JSON.stringify(message));
    socket.send(JSON.stringify({ type: "ping" }));
    await eventually(() => pongs).toBe(before + 1);
  }
  return { heard, closed, send };
}

export async function watch(serverUrl, user, thread) {
  const socket = await openSocket(serverUrl, user);
  await socket.send({ type: "subscribe", threadId: thread.id });
  return socket;
}

export const eventually = (read) => expect.poll(read, { timeout: 60_000, interval: 20 });
