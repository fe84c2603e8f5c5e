import { once } from "node:events";
import { createServer, request, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo, Socket } from "node:net";
import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import { gzipSync } from "node:zlib";

const PIECE_BYTES = 65_536;

/** One request as the proxy saw it. `sent` counts the body bytes passed on so far. */
export type Call = { path: string; from?: number; to?: number; status?: number; sent: number; ended: boolean };

/** What goes wrong with one reply. Offsets count from the start of its body. */
export type Fault = {
  /** Replies in the server's place. */
  answer?: { status: number; headers?: Record<string, string>; body?: string };
  /** Accepts the request and never replies. */
  silent?: boolean;
  ignoreRange?: boolean;
  /** Takes in the whole reply, and passes none of it on until this resolves. With `headersFirst`, none of its body. */
  hold?: (bodyBytes: number) => Promise<unknown>;
  headersFirst?: boolean;
  /** Compresses the body, whatever the request allows. */
  gzip?: boolean;
  flipAt?: number;
  /** Drops the connection. */
  cutAt?: number;
  /** Ends the body as if it were whole, which is how Android reports a dropped connection. */
  endAt?: number;
  /** Sends nothing more until `resume` resolves, or for ever without it. */
  stallAt?: number;
  resume?: Promise<unknown>;
};

/** The link that all connections share. */
export type LinkShape = {
  bytesPerSec?: number;
  latencyMs?: number;
  /** Gives the bytes until the next cut, which drops every reply then under way. */
  cutEvery?: () => number;
};

export type FaultyProxy = {
  url: string;
  calls: Call[];
  fault: (call: Call) => Fault | undefined;
  shape: LinkShape;
  /** While true, every connection is dropped unanswered. Setting it also drops those that are open. */
  down: boolean;
  /** Everything sent towards the app, headers included. */
  wireBytes(): number;
  close(): Promise<void>;
};

/** A loopback proxy in front of one test server that cuts, stalls, throttles and corrupts. */
export async function startFaultyProxy(serverUrl: string): Promise<FaultyProxy> {
  const sockets = new Set<Socket>();
  const replies = new Set<ServerResponse>();
  let closedBytes = 0;
  let down = false;
  let linkFreeAt = 0;
  let untilCut: number | undefined;

  /** What was sent before the cut still arrives. */
  function cut(reply: ServerResponse): void {
    replies.delete(reply);
    reply.socket?.destroySoon();
  }

  async function throttle(bytes: number): Promise<void> {
    if (!proxy.shape.bytesPerSec) return;
    // The few milliseconds of credit make up for timers that fire late.
    linkFreeAt = Math.max(linkFreeAt, performance.now() - 5) + (bytes / proxy.shape.bytesPerSec) * 1000;
    await sleep(Math.max(0, linkFreeAt - performance.now()));
  }

  async function send(reply: ServerResponse, call: Call, piece: Buffer): Promise<void> {
    await throttle(piece.length);
    if (!replies.has(reply)) return;
    call.sent += piece.length;
    const flushed = new Promise((resolve) => reply.write(piece, resolve));
    if (proxy.shape.cutEvery && (untilCut = (untilCut ?? proxy.shape.cutEvery()) - piece.length) <= 0) {
      untilCut = undefined;
      replies.forEach(cut);
    }
    await flushed;
  }

  async function relay(upstream: IncomingMessage, reply: ServerResponse, call: Call, fault: Fault): Promise<void> {
    const { flipAt = -1, cutAt, endAt, stallAt, resume } = fault;
    if (endAt !== undefined) delete upstream.headers["content-length"];
    const sendHeaders = (): void =>
      void (
        reply.headersSent ||
        reply.writeHead((call.status = upstream.statusCode ?? 502), upstream.headers).flushHeaders()
      );
    let body: AsyncIterable<Buffer> = upstream;
    if (fault.hold || fault.gzip) {
      let whole: Buffer = await buffer(upstream);
      if (fault.gzip && whole.length > 0 && !upstream.headers["content-encoding"]) {
        whole = gzipSync(whole, { level: 1 });
        Object.assign(upstream.headers, { "content-encoding": "gzip", "content-length": String(whole.length) });
      }
      if (fault.headersFirst) sendHeaders();
      await fault.hold?.(whole.length);
      body = Readable.from([whole]);
    }
    sendHeaders();
    for await (let rest of body) {
      while (rest.length > 0) {
        if (call.sent === stallAt) await (resume ?? once(reply, "close"));
        if (call.sent === cutAt) cut(reply);
        if (!replies.has(reply)) return;
        if (call.sent === endAt) return void reply.end();
        const marks = [cutAt, endAt, stallAt].map((at) =>
          at !== undefined && at > call.sent ? at - call.sent : Infinity,
        );
        const piece = rest.subarray(0, Math.min(PIECE_BYTES, ...marks));
        const at = flipAt - call.sent;
        if (at >= 0 && at < piece.length) piece.writeUInt8(piece.readUInt8(at) ^ 0xff, at);
        await send(reply, call, piece);
        rest = rest.subarray(piece.length);
      }
    }
    if (replies.has(reply)) reply.end();
  }

  async function serve(incoming: IncomingMessage, reply: ServerResponse): Promise<void> {
    if (down) return void incoming.socket.destroy();
    const [from, to] =
      /^bytes=(\d+)-(\d+)$/
        .exec(incoming.headers.range ?? "")
        ?.slice(1)
        .map(Number) ?? [];
    const call: Call = { path: incoming.url ?? "/", from, to, sent: 0, ended: false };
    proxy.calls.push(call);
    replies.add(reply);
    reply.on("close", () => {
      call.ended = true;
      replies.delete(reply);
    });

    const fault = proxy.fault(call) ?? {};
    if (proxy.shape.latencyMs) await sleep(proxy.shape.latencyMs);
    if (fault.silent) return;
    if (fault.answer) {
      reply.writeHead((call.status = fault.answer.status), fault.answer.headers).end(fault.answer.body);
      return;
    }
    const { range, ...withoutRange } = incoming.headers;
    const headers = fault.ignoreRange ? withoutRange : incoming.headers;
    const forwarded = incoming.pipe(request(serverUrl, { path: call.path, method: incoming.method, headers }));
    forwarded.on("error", () => reply.destroy());
    const [upstream] = (await once(forwarded, "response")) as [IncomingMessage];
    await relay(upstream, reply, call, fault);
  }

  const server = createServer((incoming, reply) => void serve(incoming, reply).catch(() => reply.destroy()));
  // The proxy never closes an idle connection, so no request can race with that.
  server.keepAliveTimeout = 0;
  server.on("connection", (socket) => {
    sockets.add(socket);
    socket.on("close", () => {
      sockets.delete(socket);
      closedBytes += socket.bytesWritten;
    });
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  const proxy: FaultyProxy = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    calls: [],
    fault: () => undefined,
    shape: {},
    get down() {
      return down;
    },
    set down(value) {
      down = value;
      if (down) server.closeAllConnections();
    },
    wireBytes: () => [...sockets].reduce((sum, socket) => sum + socket.bytesWritten, closedBytes),
    async close() {
      proxy.down = true;
      await once(server.close(), "close");
    },
  };
  return proxy;
}

/** A refusal that carries our server's header, and so counts as its answer. */
export function serverRefusal(status: number, headers: Record<string, string> = {}): Fault {
  const body = JSON.stringify({ error: { code: "refused", message: "Refused by the test." } });
  return {
    answer: { status, body, headers: { "X-Api-Version": "1", "Content-Type": "application/json", ...headers } },
  };
}

/** An office proxy that scans each reply whole, which reaches it at this speed. */
export function holdsReplies(bitsPerSec: number): Fault {
  return { hold: (bodyBytes) => sleep((bodyBytes * 8 * 1000) / bitsPerSec, undefined, { ref: false }) };
}

/** Applies the faults in turn to the requests whose path holds `match`, and lets everything else through. */
export function inTurn(match: string, ...faults: Fault[]): FaultyProxy["fault"] {
  return ({ path }) => (path.includes(match) ? faults.shift() : undefined);
}

export function always(match: string, fault: Fault): FaultyProxy["fault"] {
  return ({ path }) => (path.includes(match) ? fault : undefined);
}
