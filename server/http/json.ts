import { StringDecoder } from "node:string_decoder";
import type { FastifyRequest } from "fastify";
import { createPause, type Pause } from "@/domain/pause";
import { refuse } from "./errors";
import type { App } from "./routes";

/** What a route takes unless it sets `bodyLimit` or `config.maxJsonValues`. */
export const BODY_BYTES = 256_000;
export const JSON_VALUES = 20_000;

/** A key costs the parser ten times as much the first time, so a route that takes more values still takes only these. */
export const JSON_KEY_NAMES = 20_000;

const SLICE_BYTES = 100_000;
const [QUOTE, BACKSLASH, COMMA, COLON, BRACKET, BRACE] = Buffer.from('"\\,:[{');

/** Refuses too many keys and values before they are parsed and checked, which costs far more than a byte of text. */
async function textWithin(maxValues: number, json: Buffer, pause: Pause): Promise<string> {
  const decoder = new StringDecoder();
  let text = "";
  let values = 0;
  let inText = false;
  // A key and its value take at least five bytes.
  const names = json.length > 5 * JSON_KEY_NAMES ? new Set<string>() : undefined;
  let partStart = 0;
  for (let start = 0, at = 0; start < json.length; start += SLICE_BYTES) {
    const end = Math.min(json.length, start + SLICE_BYTES);
    for (; at < end; at += 1) {
      const byte = json[at];
      if (byte === QUOTE) inText = !inText;
      else if (byte === BACKSLASH) at += 1;
      else if (!inText && (byte === COMMA || byte === COLON || byte === BRACKET || byte === BRACE)) {
        values += 1;
        if (byte === COLON) names?.add(json.toString("latin1", partStart, at).trim());
        partStart = at + 1;
      }
    }
    if (values > maxValues) throw refuse(413, "too_large.values", { max: maxValues });
    if (names && names.size > JSON_KEY_NAMES) throw refuse(413, "too_large.keys", { max: JSON_KEY_NAMES });
    text += decoder.write(json.subarray(start, end));
    await pause();
  }
  return text + decoder.end();
}

export function parseJsonWithinLimits(app: App): void {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser("application/json", { parseAs: "buffer" }, async (request: FastifyRequest, json: Buffer) => {
    // Many clients name JSON as the type of every request, also of one without a body.
    if (json.length === 0) return undefined;
    const pause = createPause();
    const text = await textWithin(request.routeOptions.config.maxJsonValues ?? JSON_VALUES, json, pause);
    const body = await new Promise(
      (resolve, reject) => void parseJson(request, text, (error, value) => (error ? reject(error) : resolve(value))),
    );
    await pause();
    return body;
  });
}
