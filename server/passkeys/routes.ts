import { signedInSchema } from "@/domain/schemas/accounts";
import { pageOf } from "@/domain/schemas/fields";
import {
  creationOptionsSchema,
  newPasskeySchema,
  passkeySchema,
  passkeySignInSchema,
  requestOptionsSchema,
} from "@/domain/schemas/passkeys";
import { startSession } from "../accounts/sessions";
import { found } from "../http/errors";
import { idParams, noContent, type Routes } from "../http/routes";
import { beginRegistration, beginSignIn, finishRegistration, finishSignIn, passkeysOf, toPasskey } from "./ceremonies";
import { domainFileRoutes } from "./domainFiles";

export const passkeyRoutes: Routes = (app, school) => {
  app.post(
    "/auth/passkey/options",
    {
      config: { access: "public" },
      schema: { summary: "Begin signing in with a passkey", response: { 200: requestOptionsSchema } },
    },
    ({ ip }) => beginSignIn(school, ip),
  );

  app.post(
    "/auth/passkey",
    {
      config: { access: "public" },
      schema: { summary: "Sign in with a passkey", body: passkeySignInSchema, response: { 200: signedInSchema } },
    },
    async ({ body }) => startSession(school, await finishSignIn(school, body), body.deviceId),
  );

  app.get(
    "/me/passkeys",
    { schema: { summary: "List one's passkeys", response: { 200: pageOf(passkeySchema) } } },
    async ({ caller }) => ({ items: (await passkeysOf(school, caller.userId)).map(toPasskey), next: null }),
  );

  app.post(
    "/me/passkeys/options",
    { schema: { summary: "Begin adding a passkey", response: { 200: creationOptionsSchema } } },
    ({ caller, ip }) => beginRegistration(school, caller.userId, ip),
  );

  app.post(
    "/me/passkeys",
    { schema: { summary: "Add a passkey", body: newPasskeySchema, response: { 200: passkeySchema } } },
    ({ caller, body }) => finishRegistration(school, caller.userId, body),
  );

  app.delete(
    "/me/passkeys/:id",
    { schema: { summary: "Remove a passkey", params: idParams, response: noContent } },
    async ({ caller, params }, reply) => {
      const own = school.db.deleteFrom("passkeys").where("id", "=", params.id).where("userId", "=", caller.userId);
      found(await own.returning("id").executeTakeFirst(), "passkey");
      return reply.code(204).send();
    },
  );

  return domainFileRoutes(app, school);
};
