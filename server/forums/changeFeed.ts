import { sql } from "kysely";
import type { Db } from "../db/tables";
import type { School } from "../school";

/** It carries ids only. A post is read when it is delivered, so text that was hidden meanwhile is never sent. */
export type ThreadChange =
  | { type: "post.created" | "post.updated" | "post.deleted"; threadId: string; postId: string }
  | { type: "thread.locked"; threadId: string; locked: boolean };

export type FeedListener = {
  onChange(change: ThreadChange): void;
  /** Changes may have gone unheard. */
  onGap(): void;
};

type Announce = (change: ThreadChange) => Promise<void>;

/** Brings each committed change to the listener of every instance. */
export type ChangeFeed = {
  transact<Result>(work: (trx: Db, announce: Announce) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
};

const CHANNEL = "thread_changes";

export async function openChangeFeed({ db, settings }: School, listener: FeedListener): Promise<ChangeFeed> {
  if (!settings.DATABASE_URL) return singleInstanceFeed(db, listener);
  const { listen } = await import("./postgresListener");
  return {
    // PostgreSQL holds a notification back until its transaction commits, and delivers in the order of commits.
    transact: (work) =>
      db.transaction().execute((trx) =>
        work(trx, async (change) => {
          await sql`select pg_notify(${CHANNEL}, ${JSON.stringify(change)})`.execute(trx);
        }),
      ),
    close: await listen(settings.DATABASE_URL, CHANNEL, {
      onPayload: (payload) => listener.onChange(JSON.parse(payload) as ThreadChange),
      onResumed: listener.onGap,
    }),
  };
}

function singleInstanceFeed(db: Db, listener: FeedListener): ChangeFeed {
  return {
    async transact(work) {
      const changes: ThreadChange[] = [];
      const result = await db.transaction().execute((trx) => work(trx, async (change) => void changes.push(change)));
      changes.forEach(listener.onChange);
      return result;
    },
    close: async () => undefined,
  };
}
