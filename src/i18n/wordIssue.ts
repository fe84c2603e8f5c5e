import type { z } from "zod";
import { countedBy } from "@/domain/languages/texts";
import { i18n } from "./index";

/** A custom issue's `params.code` is a key under `common.issues` or `errors`, or a whole key. */
export function wordIssue(issue: z.core.$ZodIssue): string {
  switch (issue.code) {
    case "custom": {
      const code = String(issue.params?.code);
      return i18n.t([`common.issues.${code}`, `errors.${code}`, code], {
        ...countedBy(issue.params),
        defaultValue: issue.message,
      });
    }
    case "too_small": {
      const min = Number(issue.minimum);
      if (issue.origin === "array") return i18n.t("common.issues.tooFew", { min, count: min });
      if (issue.origin !== "string")
        return i18n.t(`common.issues.${issue.inclusive ? "atLeast" : "above"}`, { min, count: min });
      return min === 1 ? i18n.t("common.issues.required") : i18n.t("common.issues.tooShort", { min, count: min });
    }
    case "too_big": {
      const max = Number(issue.maximum);
      if (issue.origin === "array") return i18n.t("common.issues.tooMany", { max, count: max });
      return i18n.t(`common.issues.${issue.origin === "string" ? "tooLong" : "atMost"}`, { max, count: max });
    }
    case "invalid_type":
      if (issue.expected === "int") return i18n.t("common.issues.wholeNumber");
      return i18n.t(`common.issues.${issue.expected === "number" ? "number" : "required"}`);
    case "invalid_value":
      return i18n.t("common.issues.choose");
    default:
      return i18n.t(`common.issues.${"format" in issue && issue.format === "email" ? "email" : "invalid"}`);
  }
}
