import type { StoredFile } from "../media/store";

/** A school that an older release wrote has no courses until a server has started on it. */
export function listFilesQuery(hasCourses: boolean): string {
  const members = ` union all select distinct sha256, 'lesson', sha256 from "courseMembers"`;
  return `select path, purpose, sha256 from "mediaFiles"${hasCourses ? members : ""}`;
}

/** What backup and restore need of a school's database. SQLite and PostgreSQL each have one. */
export type DatabaseTools = {
  /** The name of the database's copy in a backup. */
  fileName: string;
  /** The setting that says where the database is. */
  setting: "DATA_DIR" | "DATABASE_URL";
  holdsSchool(): Promise<boolean>;
  isInUse(): Promise<boolean>;
  listFiles(): Promise<StoredFile[]>;
  /** Writes one moment's state, while servers go on writing. */
  dump(target: string): Promise<void>;
  /** Like `dump`, but for a stopped school, and as far as possible for a damaged one. */
  keepCopy(target: string): Promise<void>;
  /** Reads a whole dump into `scratch`, changing nothing else, and fails if it is damaged. */
  unpack(dump: string, scratch: string): Promise<void>;
  /** Puts what `unpack` made in the database's place, wholly or not at all. */
  replaceWith(scratch: string): Promise<void>;
};
