import { Migrator, type Migration } from "kysely";
import type { Db } from "../tables";
import { withoutTimeouts } from "../timeouts";
import * as accounts from "./0001-accounts";
import * as catalog from "./0002-catalog";
import * as progress from "./0003-progress";
import * as certificates from "./0004-certificates";
import * as passkeys from "./0005-passkeys";
import * as forums from "./0006-forums";
import * as notifications from "./0007-notifications";
import * as sync from "./0008-sync";
import * as editing from "./0009-editing";
import * as signIn from "./0010-sign-in";
import * as files from "./0011-files";
import * as threads from "./0012-threads";
import * as recordings from "./0013-recordings";
import * as courses from "./0014-courses";
import * as learning from "./0015-learning";
import * as people from "./0016-people";
import * as school from "./0017-school";
import * as text from "./0018-text";

/** They run in the order of their names. A released migration never changes: add another. */
const migrations: Record<string, Migration> = {
  "0001-accounts": accounts,
  "0002-catalog": catalog,
  "0003-progress": progress,
  "0004-certificates": certificates,
  "0005-passkeys": passkeys,
  "0006-forums": forums,
  "0007-notifications": notifications,
  "0008-sync": sync,
  "0009-editing": editing,
  "0010-sign-in": signIn,
  "0011-files": files,
  "0012-threads": threads,
  "0013-recordings": recordings,
  "0014-courses": courses,
  "0015-learning": learning,
  "0016-people": people,
  "0017-school": school,
  "0018-text": text,
};

/** All pending migrations run in one transaction, under a lock, so instances may start together. */
export async function migrate(db: Db): Promise<void> {
  const provider = { getMigrations: async () => migrations };
  const { error } = await withoutTimeouts(db, (db) => new Migrator({ db, provider }).migrateToLatest());
  if (error) throw error;
}
