export type { Api, CallOptions, Tagged } from "./api";
export { createConnection, type Connection, type ConnectionOptions } from "./connection";
export { CancelledError, NoAnswerError, reconnections, ServerError } from "./errors";
export * from "./exchange";
