import { LRUCache } from "lru-cache";
import { word, type Wording } from "../languages/word";
import type { CertificateText } from "./pdf";

export type Detail = [label: string, value: string];

const dates = new LRUCache<string, Intl.DateTimeFormat>({
  max: 20,
  memoMethod: (locale) => new Intl.DateTimeFormat(locale, { dateStyle: "long", timeZone: "UTC" }),
});

/** What the PDF and the public page both list. */
export function detailsOf({ completedOn, hours, serial }: CertificateText, wording: Wording): Detail[] {
  return [
    [word(wording, "certificate.completed"), dates.memo(wording.locale).format(new Date(completedOn))],
    [word(wording, "certificate.duration"), word(wording, "certificate.hours", { count: hours })],
    [word(wording, "certificate.serial"), serial],
  ];
}
