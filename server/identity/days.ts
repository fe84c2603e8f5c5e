import { LRUCache } from "lru-cache";

const formats = new LRUCache<string, Intl.DateTimeFormat>({
  max: 8,
  memoMethod: (timeZone) => new Intl.DateTimeFormat("sv-SE", { dateStyle: "short", timeZone }),
});

/** The calendar day of a moment in a time zone, as "2027-01-31". */
export const dayIn = (timeZone: string, moment: number): string => formats.memo(timeZone).format(moment);
