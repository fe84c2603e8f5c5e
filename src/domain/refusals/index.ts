import { fillIn, type ParamsOf } from "../template";
import { accountRefusals } from "./accounts";
import { authoringRefusals } from "./authoring";
import { catalogRefusals } from "./catalog";
import { commonRefusals } from "./common";
import { forumRefusals } from "./forums";
import { importRefusals } from "./imports";
import { mediaRefusals } from "./media";
import { schoolRefusals } from "./school";

/**
 * The English for every refusal, which names the cause and the remedy. The server sends it as `message`, and the app
 * words it again through i18next. A key is the code, with `.reason` where one code has several causes.
 */
export const refusals = {
  ...accountRefusals,
  ...authoringRefusals,
  ...catalogRefusals,
  ...commonRefusals,
  ...forumRefusals,
  ...importRefusals,
  ...mediaRefusals,
  ...schoolRefusals,
} as const;

export type RefusalKey = keyof typeof refusals;
export type RefusalParams<Key extends RefusalKey> = ParamsOf<(typeof refusals)[Key]>;
export type Refusal = { code: string; message: string; reason?: string; params?: Record<string, string | number> };

export function refusalOf(key: RefusalKey, params?: Refusal["params"]): Refusal {
  const [code = key, reason] = key.split(".");
  return { code, message: fillIn(refusals[key], params), reason, params };
}
