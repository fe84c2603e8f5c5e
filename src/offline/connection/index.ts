export { createConnection, type Connection, type ConnectionOptions } from "./connection";
export { CancelledError, NoAnswerError, ServerError } from "./errors";
export { readText, SILENCE_MS, type Reply } from "./exchange";
export { createLink, type CallOptions, type Credentials, type Link, type Tagged } from "./link";
