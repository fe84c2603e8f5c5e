import { existsSync } from "node:fs";
import { copyFile, rename, rm } from "node:fs/promises";
import { dirname } from "node:path";
import Database from "better-sqlite3";
import { SQLITE_FILE } from "../db/connection";
import { flush, flushFolder, type StoredFile } from "../media/store";
import { listFilesQuery, type DatabaseTools } from "./database";

export function withSqlite<Result>(file: string, work: (database: Database.Database) => Result): Result {
  const database = new Database(file, { fileMustExist: true });
  try {
    return work(database);
  } finally {
    database.close();
  }
}

function hasTable(database: Database.Database, name: string): boolean {
  return database.prepare("select 1 from sqlite_schema where name = ?").get(name) !== undefined;
}

export const holdsSchool = (database: Database.Database): boolean => hasTable(database, "facts");

function listFiles(database: Database.Database): StoredFile[] {
  return database.prepare<[], StoredFile>(listFilesQuery(hasTable(database, "courseMembers"))).all();
}

function snapshot(source: string, target: string): void {
  withSqlite(source, (database) => database.prepare("vacuum into ?").run(target));
}

export function sqliteTools(file: string): DatabaseTools {
  return {
    fileName: SQLITE_FILE,
    setting: "DATA_DIR",
    holdsSchool: async () => existsSync(file),
    async isInUse() {
      try {
        withSqlite(file, (database) =>
          database.exec("pragma busy_timeout = 0; pragma locking_mode = exclusive; begin exclusive; commit"),
        );
        return false;
      } catch (error) {
        return (error as NodeJS.ErrnoException).code === "SQLITE_BUSY";
      }
    },
    listFiles: async () => withSqlite(file, listFiles),
    dump: async (target) => snapshot(file, target),
    async keepCopy(target) {
      for (const part of ["", "-wal"].filter((each) => existsSync(file + each))) {
        await copyFile(file + part, target + part);
        await flush(target + part);
      }
    },
    async unpack(dump, scratch) {
      snapshot(dump, scratch);
      withSqlite(scratch, (database) => {
        if (!holdsSchool(database)) throw new Error("it holds no school");
        const finding = database.pragma("integrity_check", { simple: true });
        if (finding !== "ok") throw new Error(String(finding));
      });
    },
    async replaceWith(scratch) {
      await flush(scratch);
      // The old database's log would be played into the new one.
      for (const part of ["-wal", "-shm"]) await rm(file + part, { force: true });
      await rename(scratch, file);
      await flushFolder(dirname(file));
    },
  };
}
