import { schoolIdentitySchema, schoolSettingsSchema, type SchoolIdentity } from "@/domain/schemas/school";
import { authenticate, bearerToken } from "../accounts/sessions";
import { sendCached, toCachedReply } from "../http/cachedReply";
import type { Routes } from "../http/routes";
import { readLogo, readSchoolSettings } from "../identity/settings";

export const schoolRoutes: Routes = (app, school) => {
  app.get(
    "/school",
    {
      config: { access: "public" },
      schema: {
        summary: "Read the school's identity, with an ETag. An administrator's token adds the other settings.",
        response: { 200: schoolSettingsSchema.partial().extend(schoolIdentitySchema.shape) },
      },
    },
    async (request, reply) => {
      const { authorization } = request.headers;
      const caller = authorization && (await authenticate(school, bearerToken(authorization)).catch(() => undefined));
      const { logoId, signatory, signatoryTitle, allowedDomains, ...open } = await readSchoolSettings(school);
      const identity: SchoolIdentity = { ...open, logo: logoId && (await readLogo(school.db)) };
      const closed = caller && caller.role === "admin" && { signatory, signatoryTitle, allowedDomains };
      return sendCached(request, reply, toCachedReply({ ...identity, ...closed }));
    },
  );
};
