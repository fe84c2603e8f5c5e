export type Completion = { completedAt: string; hours: number };

/** The hours of the programs completed in the calendar year of `now`, as the school's time zone counts it. */
export function hoursThisYear(completions: Completion[], now: number, timeZone: string | undefined): number {
  const year = new Intl.DateTimeFormat("en", { year: "numeric", timeZone });
  const thisYear = year.format(now);
  const earned = completions.filter(({ completedAt }) => year.format(Date.parse(completedAt)) === thisYear);
  return earned.reduce((hundredths, { hours }) => hundredths + Math.round(hours * 100), 0) / 100;
}
