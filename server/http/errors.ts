import { STATUS_CODES } from "node:http";
import type { Duplex } from "node:stream";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import type { ErrorReply } from "@/domain/schemas/fields";
import { API_VERSION, API_VERSION_HEADER } from "@/domain/wire";

/** A refusal. The message names the cause, and the remedy where there is one. */
export class ApiError extends Error {
  override name = "ApiError";

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

export const notFound = (what: string): ApiError => new ApiError(404, "not_found", `This ${what} does not exist.`);
export const forbidden = (): ApiError => new ApiError(403, "forbidden", "Not allowed");
export const invalid = (message: string): ApiError => new ApiError(400, "invalid_input", message);

/** The row, or a 404 that names what is missing. */
export function found<Value>(value: Value | undefined, what: string): Value {
  if (value === undefined) throw notFound(what);
  return value;
}

export function errorBody({ code, message }: ApiError): ErrorReply {
  return { error: { code, message } };
}

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    const problems = error.validation.slice(0, 5).map(({ instancePath, message }) => {
      const field = instancePath.slice(1).replaceAll("/", ".");
      return field ? `${field}: ${message}` : message;
    });
    return invalid(problems.join(" "));
  }
  if (error.code === "ENOSPC" || error.code === "SQLITE_FULL") {
    return new ApiError(507, "server_disk_full", "The server's disk is full. Tell the school, then try again.");
  }
  const status = error.statusCode ?? 500;
  if (status >= 500) return new ApiError(500, "server_error", "The server failed. Try again in a moment.");
  return new ApiError(status, status === 413 ? "too_large" : "bad_request", error.message);
}

export function sendError(error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toApiError(error);
  if (refusal.status >= 500) request.log.error({ req: request, err: error }, "request failed");
  void reply
    .code(refusal.status)
    .headers({ ...refusal.headers, [API_VERSION_HEADER]: API_VERSION, "cache-control": "no-store" })
    .type("application/json; charset=utf-8")
    .send(JSON.stringify(errorBody(refusal)));
}

/** Answers what is not even a request, such as a malformed header, in the same form as any other error. */
export function sendClientError(error: NodeJS.ErrnoException, socket: Duplex): void {
  const status = { HPE_HEADER_OVERFLOW: 431, ERR_HTTP_REQUEST_TIMEOUT: 408 }[error.code ?? ""] ?? 400;
  const body = JSON.stringify(errorBody(new ApiError(status, "bad_request", `${STATUS_CODES[status]}.`)));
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
