import type { z } from "zod";
import { reportError } from "@/offline/reportError";
import { decodeStored } from "@/offline/storedValue";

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
