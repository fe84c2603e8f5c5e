import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Profile, ProfileChange, SignedIn } from "@/domain/schemas/accounts";
import type { Db } from "../db/tables";
import { startServer, type RunningServer } from "../main";
import { readSettings, type Environment } from "../settings";
import { createClient, type Client } from "./client";
import { createTestDatabase } from "./database";

export const ADMIN_EMAIL = "admin@example.org";

export type TestUser = Client & { id: string; email: string; token: string; deviceId: string; profile: Profile };

export type TestSchool = {
  url: string;
  /** The settings that start another process on the same database and media. */
  env: Environment;
  readonly server: RunningServer;
  readonly db: Db;
  anonymous: Client;
  /** Signed in, named, and a moderator. */
  admin: TestUser;
  /** The last code printed for this address. */
  codeFor(email: string): string;
  signIn(email: string, deviceId?: string): Promise<TestUser>;
  /** A new account that has been through Onboarding. */
  learner(change?: ProfileChange): Promise<TestUser>;
  /** Moves the server's clock. */
  advance(ms: number): void;
  /** The SQL that the server ran during `work`. */
  statementsOf(work: () => Promise<unknown>): Promise<string[]>;
  /** Stops the server and keeps its data. */
  stop(): Promise<void>;
  /** Starts it again, at the same address. */
  restart(): Promise<void>;
  /** A second server on the same database, media and clock. Gives its address, and closes with the school. */
  addInstance(): Promise<string>;
  close(): Promise<void>;
};

/** A real, listening server with an empty school. It converts videos only with `FFMPEG: "ffmpeg"`. */
export async function startSchool(settings: Environment = {}, ports: { webDir?: string } = {}): Promise<TestSchool> {
  const folder = await mkdtemp(join(tmpdir(), "pal-school-"));
  const database = await createTestDatabase();
  const env = {
    PORT: "0",
    DATA_DIR: folder,
    DATABASE_URL: database.url,
    ADMIN_EMAILS: ADMIN_EMAIL,
    FFMPEG: "none",
    ...settings,
  };
  const codes = new Map<string, string>();
  const instances: RunningServer[] = [];
  let clockOffset = 0;
  let recorded: string[] | undefined;

  function launch(port: string | number): Promise<RunningServer> {
    return startServer(readSettings({ ...env, PORT: String(port) }), {
      ...ports,
      now: () => Date.now() + clockOffset,
      onStatement: (sql) => recorded?.push(sql),
      print(line) {
        const [, email, code] = /^Sign-in code for (.+): (\d+)$/.exec(line) ?? [];
        if (email && code) codes.set(email, code);
      },
    });
  }

  let server = await launch(env.PORT);
  const url = `http://127.0.0.1:${server.port}`;
  const anonymous = createClient(url);

  function codeFor(email: string): string {
    const code = codes.get(email.trim().toLowerCase());
    if (!code) throw new Error(`No code was printed for ${email}.`);
    return code;
  }

  async function signIn(email: string, deviceId: string = randomUUID()): Promise<TestUser> {
    await anonymous.post("/auth/start", { email });
    const { token, profile } = await anonymous.post<SignedIn>("/auth/code", { email, code: codeFor(email), deviceId });
    return { ...createClient(url, token), id: profile.id, email: profile.email, token, deviceId, profile };
  }

  async function onboard(email: string, change: ProfileChange): Promise<TestUser> {
    const user = await signIn(email);
    return { ...user, profile: await user.patch<Profile>("/me", { areaIds: ["procurement"], ...change }) };
  }

  return {
    url,
    env,
    get server() {
      return server;
    },
    get db() {
      return server.school.db;
    },
    anonymous,
    admin: await onboard(ADMIN_EMAIL, { displayName: "Administrator" }),
    codeFor,
    signIn,
    learner: (change) => onboard(`learner-${randomUUID()}@example.org`, { displayName: "Learner", ...change }),
    advance: (ms) => void (clockOffset += ms),
    async statementsOf(work) {
      await server.scheduler.stop();
      const statements: string[] = (recorded = []);
      await work().finally(() => {
        recorded = undefined;
        server.scheduler.start();
      });
      return statements;
    },
    stop: () => server.close(),
    async restart() {
      await server.close();
      server = await launch(server.port);
    },
    async addInstance() {
      const instance = await launch(0);
      instances.push(instance);
      return `http://127.0.0.1:${instance.port}`;
    },
    async close() {
      await Promise.all([server, ...instances].map((instance) => instance.close()));
      await database.drop();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
