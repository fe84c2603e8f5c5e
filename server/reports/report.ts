import { createPause } from "@/domain/pause";
import type { Package, PackagedLesson } from "@/domain/schemas/catalog";
import { readPackage } from "../catalog/packages";
import type { Db } from "../db/tables";
import { dayIn } from "../identity/days";
import { word, type Wording } from "../languages/word";
import type { Cell } from "./csv";
import { isScored, reportRows, type ReportRow } from "./rows";

export type Reading = { db: Db; wording: Wording; timeZone: string };

/** Rows, a batch at a time, with the headings first. */
export type Report = AsyncGenerator<Cell[][]>;

function headings(wording: Wording, scores: string[]): Cell[] {
  const before = (["name", "email", "organisation", "status", "percent"] as const).map((key) =>
    word(wording, `report.${key}`),
  );
  const after = (["enrolled", "completed", "hours", "serial"] as const).map((key) => word(wording, `report.${key}`));
  return [...before, ...scores, ...after];
}

/** Hours are those of the certificate, so a revoked one earns none, and one issued by hand dates the completion. */
function cellsOf({ wording, timeZone }: Reading, row: ReportRow, scores: Cell[]): Cell[] {
  const isRevoked = row.revokedAt !== null;
  const completedAt = row.completedAt ?? (isRevoked ? null : row.certifiedAt);
  const status = isRevoked ? "revoked" : completedAt === null ? "active" : "completed";
  return [
    row.displayName,
    row.email,
    row.organisation,
    word(wording, `report.statuses.${status}`),
    row.percent,
    ...scores,
    dayIn(timeZone, row.startedAt),
    completedAt === null ? null : dayIn(timeZone, completedAt),
    ...(isRevoked ? [null, null] : [row.hours, row.serial]),
  ];
}

/** Rounded down, as the app shows them. */
const wholeScores = ({ scores }: ReportRow): (number | undefined)[] =>
  scores.map((score) => score && Math.floor(score));

/** One column for each scored lesson. */
export async function* programReport(reading: Reading, { program, lessons }: Package): Report {
  const { db, wording } = reading;
  const scored = lessons.filter(isScored);
  yield [
    headings(
      wording,
      scored.map(({ title }) => word(wording, "report.bestScore", { lesson: title })),
    ),
  ];
  for await (const rows of reportRows(db, program.id, scored))
    yield rows.map((row) => cellsOf(reading, row, wholeScores(row)));
}

function scoresInOneCell(wording: Wording, scored: PackagedLesson[], row: ReportRow): string {
  return wholeScores(row)
    .flatMap((percent, index) =>
      percent === undefined ? [] : word(wording, "report.score", { lesson: scored[index]!.title, percent }),
    )
    .join(" | ");
}

/** Programs have different lessons, so a learner's scores share one cell. */
export async function* schoolReport(reading: Reading): Report {
  const { db, wording } = reading;
  yield [[word(wording, "report.program"), ...headings(wording, [word(wording, "report.bestScores")])]];
  const programs = await db
    .selectFrom("programs")
    .select("id")
    .where(({ exists, selectFrom }) =>
      exists(selectFrom("enrollments").select("userId").whereRef("programId", "=", "programs.id")),
    )
    .orderBy("foldedTitle")
    .orderBy("id")
    .execute();
  const pause = createPause();
  for (const { id } of programs) {
    await pause();
    const { program, lessons } = await readPackage(db, id);
    const scored = lessons.filter(isScored);
    for await (const rows of reportRows(db, id, scored))
      yield rows.map((row) => [program.title, ...cellsOf(reading, row, [scoresInOneCell(wording, scored, row)])]);
  }
}
