import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import { z } from "zod";
import { idSchema } from "@/domain/schemas/fields";
import type { School } from "../school";
import type { Caller } from "./caller";
import type { RateLimit } from "./rateLimit";

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/**
 * One area's routes, in a Fastify scope of their own. A route needs a session, and under `/admin/` an administrator,
 * unless its `config.access` says "public". Response schemas type and document a reply but do not filter it.
 */
export type Routes = (app: App, school: School) => void | Promise<void>;

declare module "fastify" {
  interface FastifyContextConfig {
    access?: "public";
    /** For each account, in place of the usual limit on a route that writes. */
    rateLimit?: RateLimit;
    maxJsonValues?: number;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    caller: Caller;
  }
}

export const idParams = z.object({ id: idSchema });
export const noContent = { 204: z.undefined().describe("Done") };
