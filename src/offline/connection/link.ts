import type { ErrorReply } from "@/domain/schemas/fields";
import type { Connection } from "./connection";
import { ServerError } from "./errors";
import { readJson, type Reply } from "./exchange";

export type CallOptions = {
  method?: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** Sent as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
  signal?: AbortSignal;
};

export type Tagged<Body> = { body: Body; etag: string | undefined };

/** Calls to our server as one user. Each rejects with `NoAnswerError`, `ServerError` or `CancelledError`. */
export type Link = Pick<Connection, "reachable" | "probe"> & {
  json<Body>(path: string, options?: CallOptions): Promise<Body>;
  /** Null when the server still has what `etag` names. */
  jsonIfChanged<Body>(path: string, etag: string | undefined, options?: CallOptions): Promise<Tagged<Body> | null>;
  /** A reply below 400, to be read as it arrives. */
  open(path: string, options?: CallOptions): Promise<Reply>;
};

export type Credentials = { token: string; onRejected(code: string): void };

export function createLink(connection: Connection, credentials?: Credentials): Link {
  async function request(path: string, { body, headers, ...rest }: CallOptions = {}): Promise<Reply> {
    const reply = await connection.send(path, {
      ...rest,
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        ...(credentials && { Authorization: `Bearer ${credentials.token}` }),
        ...(body !== undefined && { "Content-Type": "application/json" }),
        ...headers,
      },
    });
    if (reply.status < 400) return reply;

    const { error } = await readJson<Partial<ErrorReply>>(reply);
    const { code, message } = error ?? { code: "unknown", message: "" };
    if (reply.status === 401) credentials?.onRejected(code);
    const retryAfterMs = Number(reply.headers.get("Retry-After")) * 1000 || undefined;
    throw new ServerError(reply.status, code, message, retryAfterMs);
  }

  function noted<Result>(call: Promise<Result>): Promise<Result> {
    call.catch(connection.noteFailure);
    return call;
  }

  return {
    reachable: connection.reachable,
    probe: connection.probe,
    open: (path, options) => noted(request(path, options)),
    json: <Body>(path: string, options?: CallOptions) => noted(request(path, options).then(readJson<Body>)),
    jsonIfChanged: <Body>(path: string, etag: string | undefined, options?: CallOptions) =>
      noted(
        request(path, { ...options, headers: etag ? { "If-None-Match": etag } : {} }).then(async (reply) => {
          if (reply.status !== 304) {
            return { body: await readJson<Body>(reply), etag: reply.headers.get("ETag") ?? undefined };
          }
          await reply.read();
          return null;
        }),
      ),
  };
}
