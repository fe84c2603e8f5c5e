import type { IncomingHttpHeaders } from "node:http";
import websocket from "@fastify/websocket";
import { FORUM_PROTOCOL, FORUM_SOCKET_PATH, TOKEN_PROTOCOL_PREFIX } from "@/domain/forums";
import { socketRequestSchema, type SocketRequest } from "@/domain/schemas/forums";
import { API_VERSION, API_VERSION_HEADER } from "@/domain/wire";
import { authenticate, bearerToken } from "../accounts/sessions";
import { ApiError } from "../http/errors";
import type { App } from "../http/routes";
import type { School } from "../school";
import { RECONNECT, send, type Hub, type Subscriber } from "./hub";
import { readThread } from "./reading";

const THREADS_PER_SOCKET = 50;
const MESSAGE_BYTES = 1_000;
const KEEP_ALIVE_MS = 60_000;

function handshakeToken(headers: IncomingHttpHeaders): string | undefined {
  const offered = headers["sec-websocket-protocol"]?.split(",").map((protocol) => protocol.trim());
  const withToken = offered?.find((protocol) => protocol.startsWith(TOKEN_PROTOCOL_PREFIX));
  return bearerToken(headers.authorization) ?? withToken?.slice(TOKEN_PROTOCOL_PREFIX.length);
}

function parseRequest(text: string): SocketRequest | undefined {
  try {
    return socketRequestSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

async function answer({ db }: School, subscriber: Subscriber, request: SocketRequest | undefined): Promise<void> {
  if (!request) return send(subscriber, { type: "error", code: "invalid" });
  if (request.type === "ping") return send(subscriber, { type: "pong" });
  const { threadId } = request;
  const { threadIds, caller } = subscriber;
  if (request.type === "unsubscribe") return void threadIds.delete(threadId);
  if (threadIds.size >= THREADS_PER_SOCKET) {
    return send(subscriber, { type: "error", code: "too_many_threads", threadId });
  }
  // Listening starts before the check, so that nothing is missed. The hub checks again before each event.
  threadIds.add(threadId);
  try {
    await readThread(db, caller.userId, threadId);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (threadIds.delete(threadId)) send(subscriber, { type: "error", code: "not_found", threadId });
  }
}

export async function serveForumSocket(app: App, school: School, hub: Hub): Promise<void> {
  await app.register(websocket, {
    errorHandler: (_error, socket) => socket.terminate(),
    preClose: () => hub.stop(),
    options: {
      maxPayload: MESSAGE_BYTES,
      // One message per turn of the event loop, however many arrive in one packet.
      allowSynchronousEvents: false,
      // Never the one that holds the token, which would be echoed.
      handleProtocols: (offered) => offered.has(FORUM_PROTOCOL) && FORUM_PROTOCOL,
    },
  });
  app.websocketServer.on("headers", (headers) => headers.push(`${API_VERSION_HEADER}: ${API_VERSION}`));

  app.get(
    FORUM_SOCKET_PATH,
    {
      websocket: true,
      // The usual check reads the header alone, so this route makes its own.
      config: { access: "public" },
      async preValidation(request) {
        request.caller = await authenticate(school, handshakeToken(request.headers));
      },
    },
    (socket, request) => {
      const subscriber: Subscriber = { socket, caller: request.caller, threadIds: new Set() };
      let queue = Promise.resolve();
      request.socket.setKeepAlive(true, KEEP_ALIVE_MS);
      hub.add(subscriber);
      socket.on("message", (data) => {
        // Reading waits for the answer, so that a flood of messages cannot pile up in memory.
        socket.pause();
        const last = (queue = queue
          .then(() => answer(school, subscriber, parseRequest(String(data))))
          .catch(() => socket.close(RECONNECT))
          .finally(() => queue === last && socket.resume()));
      });
    },
  );
}
