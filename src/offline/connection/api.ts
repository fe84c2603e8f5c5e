import type { Endpoint, ReplyOf, RequestArgument } from "@/domain/endpoints";
import type { Connection } from "./connection";
import type { Reply } from "./exchange";

export type CallOptions = {
  headers?: Record<string, string>;
  signal?: AbortSignal;
  /** Added to the wait for the reply's first byte. */
  patienceMs?: number;
};

export type Tagged<Body> = { body: Body; etag: string | undefined };

/** Calls to our server as one user. Each rejects with `NoAnswerError`, `ServerError` or `CancelledError`. */
export type Api = Pick<Connection, "reachable" | "probe"> & {
  call<Name extends Endpoint>(endpoint: Name, ...request: RequestArgument<Name, CallOptions>): Promise<ReplyOf<Name>>;
  /** Null when the server still has what `etag` names. */
  callIfChanged<Name extends Endpoint>(
    endpoint: Name,
    etag: string | undefined,
    ...request: RequestArgument<Name, CallOptions>
  ): Promise<Tagged<ReplyOf<Name>> | null>;
  /** A reply below 400, to be read as it arrives. */
  open<Name extends Endpoint>(endpoint: Name, ...request: RequestArgument<Name, CallOptions>): Promise<Reply>;
};
