import type { Clock } from "../ports";

/** The end of the year 9999, after which a date has no ISO form that the server takes. */
const LAST_DATE_MS = 253_402_300_799_999;

/** The device's time as text. However wrong the clock is, the result is a valid timestamp. */
export function wallTime(clock: Clock): string {
  return new Date(Math.min(Math.max(clock.now(), 0), LAST_DATE_MS)).toISOString();
}
