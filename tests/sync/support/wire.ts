import type { Fetch } from "@/offline/ports";
import type { TestSchool } from "../../../server/testing";

export type WireRequest = { method: string; path: string; headers: Record<string, string>; body?: string };

/** Stands between a device and the server, and decides what becomes of each request. */
export type Carrier = (request: WireRequest) => Promise<Response>;

export const SERVER_URL = "http://school.test";

export function fetchThrough(carry: Carrier): Fetch {
  return (url, { method = "GET", headers, body }) =>
    carry({
      method,
      path: url.slice(SERVER_URL.length),
      headers: { ...(headers as Record<string, string>) },
      body: body as string | undefined,
    });
}

/** Runs the request through the real server's whole stack, without a socket. */
export async function deliver(school: TestSchool, { method, path, headers, body }: WireRequest): Promise<Response> {
  const reply = await school.server.app.inject({ method: method as "GET", url: path, headers, payload: body });
  return new Response(reply.body || null, { status: reply.statusCode, headers: reply.headers as HeadersInit });
}

export const dropped = (): Promise<never> => Promise.reject(new TypeError("Network request failed"));
export const silence = (): Promise<never> => new Promise(() => {});

/** What a hotel's sign-in page or a proxy answers. */
export async function strangerReply(status: number, body = "<html>Accept the terms</html>"): Promise<Response> {
  return new Response(body, { status });
}

export async function serverFailure(headers: Record<string, string> = {}, status = 503): Promise<Response> {
  const error = { code: "server_error", message: "The server failed." };
  return Response.json({ error }, { status, headers: { "X-Api-Version": "1", ...headers } });
}
