import { STATUS_CODES } from "node:http";
import type { Duplex } from "node:stream";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { refusalOf, type Refusal, type RefusalKey, type RefusalParams } from "@/domain/refusals";
import type { ErrorReply } from "@/domain/schemas/fields";
import { API_VERSION, API_VERSION_HEADER } from "@/domain/wire";
import { isDatabaseBusy, isDiskFull } from "../db/failures";

/** A refusal on its way to the caller. `refuse` makes one. */
export class ApiError extends Error {
  override name = "ApiError";
  readonly headers: Record<string, string> = {};

  constructor(
    readonly status: number,
    readonly refusal: Refusal,
  ) {
    super(refusal.message);
  }

  get code(): string {
    return this.refusal.code;
  }

  withHeaders(headers: Record<string, string>): this {
    Object.assign(this.headers, headers);
    return this;
  }

  retryAfter(seconds: number): this {
    return this.withHeaders({ "retry-after": String(seconds) });
  }
}

export function refuse<Key extends RefusalKey>(status: number, key: Key, ...[params]: RefusalParams<Key>): ApiError {
  return new ApiError(status, refusalOf(key, params));
}

/** What a 404 can name. */
export type Missing = RefusalKey extends infer Key ? (Key extends `not_found.${infer What}` ? What : never) : never;

export const notFound = (what: Missing): ApiError => new ApiError(404, refusalOf(`not_found.${what}`));
export const forbidden = (): ApiError => refuse(403, "forbidden");

/** The row, or a 404 that names what is missing. */
export function found<Value>(value: Value | undefined, what: Missing): Value {
  if (value === undefined) throw notFound(what);
  return value;
}

export function errorBody({ refusal }: ApiError): ErrorReply {
  return { error: refusal };
}

function toApiError(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    const problems = error.validation.slice(0, 5).map(({ instancePath, message }) => {
      const field = instancePath.slice(1).replaceAll("/", ".");
      return field ? `${field}: ${message}` : message;
    });
    return new ApiError(400, { code: "invalid_input", message: problems.join(" ") });
  }
  if (isDiskFull(error)) return refuse(507, "server_disk_full");
  if (isDatabaseBusy(error)) return refuse(503, "server_busy").retryAfter(5);
  if (error.code === "FST_ERR_CTP_BODY_TOO_LARGE") {
    return refuse(413, "too_large.bytes", { kilobytes: Math.floor(request.routeOptions.bodyLimit / 1000) });
  }
  const status = error.statusCode ?? 500;
  if (status >= 500) return refuse(500, "server_error");
  return new ApiError(status, { code: status === 413 ? "too_large" : "bad_request", message: error.message });
}

export function sendError(error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toApiError(error, request);
  // A busy server that logged each caller whom it asks to wait would only get busier.
  const askedToWait = refusal === error && "retry-after" in refusal.headers;
  if (refusal.status >= 500 && !askedToWait) request.log.error({ req: request, err: error }, "request failed");
  void reply
    .code(refusal.status)
    .headers({ ...refusal.headers, [API_VERSION_HEADER]: API_VERSION, "cache-control": "no-store" })
    .type("application/json; charset=utf-8")
    .send(JSON.stringify(errorBody(refusal)));
}

/** Answers what is not even a request, such as a malformed header, in the same form as any other error. */
export function sendClientError(error: NodeJS.ErrnoException, socket: Duplex): void {
  const status = { HPE_HEADER_OVERFLOW: 431, ERR_HTTP_REQUEST_TIMEOUT: 408 }[error.code ?? ""] ?? 400;
  const body = JSON.stringify({
    error: { code: "bad_request", message: `${STATUS_CODES[status]}.` },
  } satisfies ErrorReply);
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    `${API_VERSION_HEADER}: ${API_VERSION}`,
    "Content-Type: application/json",
    `Content-Length: ${body.length}`,
    "Connection: close",
  ];
  if (socket.writable) socket.write(`${head.join("\r\n")}\r\n\r\n${body}`);
  socket.destroy();
}
