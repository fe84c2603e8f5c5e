import { addressOf, type AnyRequest, type Endpoint } from "@/domain/endpoints";
import type { ErrorReply } from "@/domain/schemas/fields";
import { currentLocale } from "@/i18n";
import { readJson, ServerError, type Api, type CallOptions, type Connection, type Reply } from "@/offline/connection";

export type Credentials = { token: string; onRejected(code: string): void };

type Request = AnyRequest & CallOptions;

/** The app's one client. Its types come from the server's OpenAPI document, which `npm run typecheck` reads. */
export function createApi(connection: Connection, credentials?: Credentials): Api {
  async function send(endpoint: Endpoint, request: Request = {}): Promise<Reply> {
    const { body, headers, signal, patienceMs } = request;
    const reply = await connection.send(addressOf(endpoint, request), {
      method: endpoint.split(" ")[0],
      signal,
      patienceMs,
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        "Accept-Language": currentLocale(),
        ...(credentials && { Authorization: `Bearer ${credentials.token}` }),
        ...(body !== undefined && { "Content-Type": "application/json" }),
        ...headers,
      },
    });
    if (reply.status < 400) return reply;

    const { error = { code: "unknown", message: "" } } = await readJson<Partial<ErrorReply>>(reply);
    if (reply.status === 401) credentials?.onRejected(error.code);
    throw new ServerError(reply.status, error, Number(reply.headers.get("Retry-After")) * 1000 || undefined);
  }

  function noted<Result>(call: Promise<Result>): Promise<Result> {
    call.catch(connection.noteFailure);
    return call;
  }

  return {
    reachable: connection.reachable,
    probe: connection.probe,
    open: (endpoint, request?: Request) => noted(send(endpoint, request)),
    call: (endpoint, request?: Request) => noted(send(endpoint, request).then(readJson<never>)),
    callIfChanged: (endpoint, etag, request?: Request) =>
      noted(
        send(endpoint, { ...request, headers: etag ? { "If-None-Match": etag } : {} }).then(async (reply) => {
          if (reply.status !== 304) {
            return { body: await readJson<never>(reply), etag: reply.headers.get("ETag") ?? undefined };
          }
          await reply.read();
          return null;
        }),
      ),
  };
}
