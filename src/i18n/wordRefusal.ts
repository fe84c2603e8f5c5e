import { countedBy } from "@/domain/languages/texts";
import { refusals, type Refusal } from "@/domain/refusals";
import { i18n } from "./index";

/** A `size` arrives as the English message has it, "10 MB", and the French write "10 Mo". */
function withOwnUnit(params: Refusal["params"]): Refusal["params"] {
  const [, value, unit] = /^([\d.]+) (MB|GB)$/.exec(String(params?.size)) ?? [];
  return unit ? { ...params, size: i18n.t(`common.bytes.${unit as "MB" | "GB"}`, { value: Number(value) }) } : params;
}

/** A refusal is worded by its code, and one that this release does not know by its own message. */
export function wordRefusal({ code, reason, params, message }: Refusal): string {
  const key = reason ? `${code}.${reason}` : code;
  if (key in refusals) return i18n.t(`refusals.${key}` as "refusals.forbidden", countedBy(withOwnUnit(params)));
  return message || i18n.t("refusals.server_error");
}
