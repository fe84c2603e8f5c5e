import type { FastifyRequest } from "fastify";
import { areaChangeSchema, saveStampSchema } from "@/domain/schemas/authoring";
import { areaSchema } from "@/domain/schemas/catalog";
import {
  authoredSchoolSchema,
  schoolIdentitySchema,
  type AuthoredSchool,
  type SchoolIdentity,
} from "@/domain/schemas/school";
import { schoolChangeSchema } from "@/domain/schoolInput";
import { authenticate, bearerToken } from "../accounts/sessions";
import { sendCached, toCachedReply } from "../http/cachedReply";
import { idParams, type Routes } from "../http/routes";
import { readLogo, readSchoolSettings } from "../identity/settings";
import type { School } from "../school";
import { changeArea } from "./areas";
import { changeSchool } from "./schoolSettings";
import { versionOf } from "./versions";

const TIME_ZONES = ["UTC", ...Intl.supportedValuesOf("timeZone")];

async function readAuthoredSchool(school: School): Promise<AuthoredSchool> {
  const { logoId, ...settings } = await readSchoolSettings(school);
  return {
    ...settings,
    logo: logoId && (await readLogo(school.db)),
    sendsMail: !!school.settings.SMTP_URL,
    timeZones: TIME_ZONES,
    editVersion: versionOf.school(settings),
  };
}

async function isAdmin(school: School, { headers }: FastifyRequest): Promise<boolean> {
  if (!headers.authorization) return false;
  const caller = await authenticate(school, bearerToken(headers.authorization)).catch(() => undefined);
  return caller?.role === "admin";
}

export const schoolRoutes: Routes = (app, school) => {
  app.get(
    "/school",
    {
      config: { access: "public" },
      schema: {
        summary: "Read the school's identity, with an ETag. An administrator's token adds the other settings.",
        response: { 200: authoredSchoolSchema.partial().extend(schoolIdentitySchema.shape) },
      },
    },
    async (request, reply) => {
      const whole = await readAuthoredSchool(school);
      // Parsing drops the fields that the schema does not name.
      const shown: SchoolIdentity = (await isAdmin(school, request)) ? whole : schoolIdentitySchema.parse(whole);
      return sendCached(request, reply, toCachedReply(shown));
    },
  );

  app.get(
    "/admin/school",
    { schema: { summary: "Read the school's settings", response: { 200: authoredSchoolSchema } } },
    () => readAuthoredSchool(school),
  );

  app.patch(
    "/admin/school",
    {
      schema: {
        summary: "Change the school's settings",
        body: schoolChangeSchema.extend(saveStampSchema.shape),
        response: { 200: authoredSchoolSchema },
      },
    },
    async ({ caller, body }) => {
      await changeSchool(school, caller.userId, body);
      return readAuthoredSchool(school);
    },
  );

  app.patch(
    "/admin/areas/:id",
    {
      schema: {
        summary: "Rename an area, choose its icon, retire it or offer it again",
        params: idParams,
        body: areaChangeSchema,
        response: { 200: areaSchema },
      },
    },
    ({ params, body }) => changeArea(school.db, params.id, body),
  );
};
