import type { z } from "zod";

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
