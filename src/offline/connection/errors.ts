import type { Refusal } from "@/domain/refusals";
import { observable } from "../observable";

/** How often the server has answered again after an outage. */
export const reconnections = observable(0);

/** Our server gave no valid answer: a drop, a stall, a redirect, a cut-off body or a stranger's reply. */
export class NoAnswerError extends Error {
  override name = "NoAnswerError";
  readonly reconnectionsBefore = reconnections.get();
}

/** The caller cancelled the request. It says nothing about the connection. */
export class CancelledError extends Error {
  override name = "CancelledError";
}

/** Our own server refused or failed. */
export class ServerError extends Error {
  override name = "ServerError";

  readonly code: string;

  constructor(
    readonly status: number,
    readonly refusal: Refusal,
    readonly retryAfterMs?: number,
  ) {
    super(refusal.message);
    this.code = refusal.code;
  }
}
