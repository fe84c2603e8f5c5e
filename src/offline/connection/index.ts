export type { Api, CallOptions, Tagged } from "./api";
export { createConnection, type Connection, type ConnectionOptions } from "./connection";
export { CancelledError, NoAnswerError, ServerError } from "./errors";
export { readJson, readText, SILENCE_MS, type Reply } from "./exchange";
