import { ensureUser, startSession } from "../server/accounts/sessions";
import type { RunningServer } from "../server/main";
import { office } from "./school";

export type Call = <Body>(method: "GET" | "POST" | "PATCH", url: string, payload?: object) => Promise<Body>;

/** Runs `work` through the public routes as the school's office, which is an administrator only meanwhile. */
export async function asOffice({ app, school }: RunningServer, work: (call: Call) => Promise<void>): Promise<void> {
  const userId = await ensureUser(school, office.email);
  const account = school.db.updateTable("users").where("id", "=", userId);
  await account.set({ role: "admin" }).execute();
  const { token } = await startSession(school, userId);

  const call: Call = async (method, url, payload) => {
    const reply = await app.inject({ method, url, payload, headers: { authorization: `Bearer ${token}` } });
    if (reply.statusCode >= 400) throw new Error(`The demo school could not ${method} ${url}: ${reply.body}`);
    return reply.json();
  };

  try {
    await call("PATCH", "/me", { displayName: office.displayName });
    await work(call);
  } finally {
    await account.set({ role: "learner" }).execute();
    await school.db.deleteFrom("sessions").where("userId", "=", userId).execute();
  }
}
