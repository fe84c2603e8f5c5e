import { z } from "zod";

/** Raise this when an older release would misread what is stored. A schema accepts every released shape of its value. */
const FORMAT = 1;

const envelopeSchema = z.object({ format: z.literal(FORMAT), value: z.unknown() });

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
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
  } catch (cause) {
    throw new DamagedValueError("A stored value cannot be read.", { cause });
  }
}
