import { Readable } from "node:stream";
import {
  accountFatesSchema,
  profileChangeSchema,
  profileSchema,
  signedInSchema,
  signInCodeSchema,
  signInStartSchema,
  storedAccountsSchema,
  type AccountFate,
} from "@/domain/schemas/accounts";
import { sendCached, toCachedReply } from "../http/cachedReply";
import { noContent, type Routes } from "../http/routes";
import { catchUpReminders } from "../notifications/announcements";
import { redeemCode, sendCode } from "./codes";
import { exportData } from "./exportData";
import { fateOf } from "./formerAccounts";
import { changeProfile, readProfile } from "./profiles";
import { ensureUser, startSession } from "./sessions";

export const accountRoutes: Routes = (app, school) => {
  app.post(
    "/auth/start",
    {
      config: { access: "public" },
      schema: { summary: "Send a sign-in code", body: signInStartSchema, response: noContent },
    },
    async (request, reply) => {
      await sendCode(school, { ...request.body, ip: request.ip }, request.headers);
      return reply.code(204).send();
    },
  );

  app.post(
    "/auth/code",
    {
      config: { access: "public" },
      schema: { summary: "Sign in with a code", body: signInCodeSchema, response: { 200: signedInSchema } },
    },
    async ({ body, ip, log }) => {
      await redeemCode(school, { ...body, ip }, body.code, log);
      return startSession(school, await ensureUser(school, body.email), body.deviceId);
    },
  );

  app.post(
    "/auth/sign-out",
    { schema: { summary: "End this session", response: noContent } },
    async ({ caller }, reply) => {
      await school.db.deleteFrom("sessions").where("tokenHash", "=", caller.tokenHash).execute();
      return reply.code(204).send();
    },
  );

  app.get(
    "/me",
    { schema: { summary: "Read one's profile", response: { 200: profileSchema } } },
    async (request, reply) =>
      sendCached(request, reply, toCachedReply(await readProfile(school.db, request.caller.userId))),
  );

  app.get("/me/export", { schema: { summary: "Download all of one's data as JSON" } }, ({ caller }, reply) =>
    reply
      .type("application/json; charset=utf-8")
      .header("content-disposition", 'attachment; filename="my-data.json"')
      .send(Readable.from(exportData(school.db, caller.userId, school.now()))),
  );

  app.post(
    "/me/stored-accounts",
    {
      schema: {
        summary: "Learn what has become of other accounts that this device holds",
        body: storedAccountsSchema,
        response: { 200: accountFatesSchema },
      },
    },
    async ({ caller, body }) => {
      const fates: AccountFate[] = [];
      for (const account of body.accounts) fates.push(await fateOf(school, caller.userId, account));
      return { fates };
    },
  );

  app.patch(
    "/me",
    { schema: { summary: "Change one's profile", body: profileChangeSchema, response: { 200: profileSchema } } },
    async ({ caller, body }) => {
      const profile = await changeProfile(school, caller.userId, body);
      if (body.areaIds) await catchUpReminders(school.db, caller.userId, school.now());
      return profile;
    },
  );
};
