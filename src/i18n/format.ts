import { currentLocale, i18n } from "./index";

type Moment = string | number | Date;

const BYTE_UNITS = ["B", "kB", "MB", "GB", "TB"] as const;

/** Decimal, with one fraction digit below 100: "950 B", "4.2 MB", "120 MB". */
export function formatBytes(bytes: number): string {
  let step = 0;
  while (step < BYTE_UNITS.length - 1 && Math.round(bytes / 1000 ** step) >= 1000) step += 1;
  const amount = bytes / 1000 ** step;
  const value = Number(amount.toFixed(step > 1 && amount < 100 ? 1 : 0));
  return i18n.t(`common.bytes.${BYTE_UNITS[step] ?? "B"}`, { value });
}

/** "45 s", "12 min", "1 h 5 min". */
export function formatDuration(seconds: number): string {
  if (Math.round(seconds) < 60) return i18n.t("common.duration.seconds", { seconds: Math.round(seconds) });
  const allMinutes = Math.round(seconds / 60);
  const parts = { hours: Math.floor(allMinutes / 60), minutes: allMinutes % 60 };
  if (parts.hours === 0) return i18n.t("common.duration.minutes", parts);
  return i18n.t(parts.minutes === 0 ? "common.duration.hours" : "common.duration.hoursAndMinutes", parts);
}

/** Rounded down, so that 100 % is never shown early. */
export function formatPercent(percent: number): string {
  return i18n.t("common.percent", { percent: Math.floor(percent) });
}

function dateFormatter(options: Intl.DateTimeFormatOptions): (moment: Moment) => string {
  const formats: Record<string, Intl.DateTimeFormat> = {};
  return (moment) =>
    (formats[currentLocale()] ??= new Intl.DateTimeFormat(currentLocale(), options)).format(new Date(moment));
}

const DATE = { day: "numeric", month: "short", year: "numeric" } as const;

/** "6 Jan 2027" */
export const formatDate = dateFormatter(DATE);
/** "6 Jan 2027, 14:05" */
export const formatDateTime = dateFormatter({ ...DATE, hour: "2-digit", minute: "2-digit" });
/** "Wednesday 6 January" */
export const formatDay = dateFormatter({ weekday: "long", day: "numeric", month: "long" });

/** The parts of one line of details, with the absent ones left out: "Beginner · 3 h". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}
