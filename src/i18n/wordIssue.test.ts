import { expect, test } from "vitest";
import { z } from "zod";
import { emailSchema } from "@/domain/schemas/accounts";
import { singleLine } from "@/domain/schemas/fields";
import { wordIssue } from "./wordIssue";

test.each([
  [singleLine(5), "  ", "This is required."],
  [singleLine(5), "longer", "Use at most 5 characters."],
  [emailSchema, "nobody", "Enter an e-mail address, such as name@example.org."],
  [z.number().positive(), 0, "Enter more than 0."],
  [z.number().int(), 1.5, "Enter a whole number."],
  [z.array(z.string()).max(1), ["a", "b"], "At most 1 allowed."],
  [z.string().refine(() => false, { params: { code: "common.cancel" } }), "", "Cancel"],
  [z.string().refine(() => false, "Its own words."), "", "Its own words."],
])("a form never shows zod's wording or a bare key (%#)", (schema, value, words) => {
  expect(wordIssue(schema.safeParse(value).error.issues[0])).toBe(words);
});
