import { refuse, type ApiError } from "../http/errors";
import { readSchoolSettings } from "../identity/settings";
import type { School } from "../school";

type Barrier = "not_admitted" | "account_suspended";

/** A refusal that says whom to ask, where the school has named someone. */
export async function turnAway(school: School, status: 401 | 403, barrier: Barrier): Promise<ApiError> {
  const { contact } = await readSchoolSettings(school);
  return contact ? refuse(status, `${barrier}.contact`, { contact }) : refuse(status, barrier);
}

async function mayOpenAccount(school: School, email: string): Promise<boolean> {
  const { SMTP_URL, ADMIN_EMAILS } = school.settings;
  // With no mail server, a code reaches only the operator.
  if (!SMTP_URL || ADMIN_EMAILS.includes(email)) return true;
  const { allowedDomains } = await readSchoolSettings(school);
  return allowedDomains === "anyone" || allowedDomains.includes(email.slice(email.lastIndexOf("@") + 1));
}

/** What keeps this address from signing in, if anything does. */
export async function barrierFor(school: School, email: string): Promise<Barrier | undefined> {
  const account = await school.db
    .selectFrom("users")
    .select("suspendedAt")
    .where("email", "=", email)
    .executeTakeFirst();
  if (account) return account.suspendedAt === null ? undefined : "account_suspended";
  return (await mayOpenAccount(school, email)) ? undefined : "not_admitted";
}
