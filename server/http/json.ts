import type { FastifyRequest } from "fastify";
import { refuse } from "./errors";
import type { App } from "./routes";

/** What a route takes unless it sets `bodyLimit` or `config.maxJsonValues`. */
export const BODY_BYTES = 256_000;
export const JSON_VALUES = 20_000;

const [QUOTE, BACKSLASH, COMMA, BRACKET, BRACE] = Buffer.from('"\\,[{');

/** Counts in one pass, and stops at the limit. Parsing and checking cost far more for each value than for each byte. */
function hasMoreValues(json: Buffer, limit: number): boolean {
  let values = 0;
  let inText = false;
  for (let at = 0; at < json.length && values <= limit; at += 1) {
    const byte = json[at];
    if (byte === QUOTE) inText = !inText;
    else if (byte === BACKSLASH) at += 1;
    else if (!inText && (byte === COMMA || byte === BRACKET || byte === BRACE)) values += 1;
  }
  return values > limit;
}

export function parseJsonWithinLimits(app: App): void {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser<Buffer>("application/json", { parseAs: "buffer" }, (request: FastifyRequest, body, done) => {
    const max = request.routeOptions.config.maxJsonValues ?? JSON_VALUES;
    // Many clients name JSON as the type of every request, also of one without a body.
    if (body.length === 0) done(null, undefined);
    else if (hasMoreValues(body, max)) done(refuse(413, "too_large.values", { max }));
    else void parseJson(request, body.toString(), done);
  });
}
