import type { z } from "zod";
import { reportError } from "./reportError";

/** Raise this when an older release would misread what is stored. A schema accepts every released shape of its value. */
const FORMAT = 1;

/** A stored value is cut off, has the wrong shape, or comes from a newer release. */
export class DamagedValueError extends Error {
  override name = "DamagedValueError";
}

export function encodeStored(value: unknown): string {
  return JSON.stringify({ format: FORMAT, value });
}

/** Throws on what it cannot read, so that a damaged or newer value is never taken for an absent one. */
export function decodeStored<Value>(text: string, schema: z.ZodType<Value>): Value {
  try {
    const { format, value } = JSON.parse(text) as { format?: unknown; value?: unknown };
    if (format !== FORMAT) throw new TypeError("The format is unknown.");
    return schema.parse(value);
  } catch (cause) {
    throw new DamagedValueError("A stored value cannot be read.", { cause });
  }
}

/** For a value that holds nobody's work and can be had again: a damaged one is reported, and counts as absent. */
export function decodeOrReport<Value>(
  text: string | null,
  schema: z.ZodType<Value>,
  during: string,
): Value | undefined {
  try {
    return text === null ? undefined : decodeStored(text, schema);
  } catch (error) {
    reportError(error, during);
    return undefined;
  }
}
