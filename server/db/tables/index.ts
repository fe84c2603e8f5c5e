import type { Kysely, Selectable } from "kysely";
import type { AccountTables } from "./accounts";
import type { CatalogTables } from "./catalog";
import type { CertificateTables } from "./certificates";
import type { EditingTables } from "./editing";
import type { ForumTables } from "./forums";
import type { MediaTables } from "./media";
import type { NotificationTables } from "./notifications";
import type { PasskeyTables } from "./passkeys";
import type { ProgressTables } from "./progress";

/** Times are epoch milliseconds. */
export type Tables = AccountTables &
  CatalogTables &
  CertificateTables &
  EditingTables &
  ForumTables &
  MediaTables &
  NotificationTables &
  PasskeyTables &
  ProgressTables;

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
