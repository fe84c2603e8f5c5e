import { limits } from "@/domain/limits";
import type { QuestionImport } from "@/domain/schemas/imports";
import { refuse } from "../../http/errors";
import { because, documentFormat, excerpt, textOf, wrongFormat } from "../text";
import { aikenEntries, ANSWER_LINE, OPTION_LINE } from "./aiken";
import { Skip, toQuestion, type Entry } from "./draft";
import { giftEntries } from "./gift";
import { moodleXmlEntries } from "./moodleXml";

const XML = /^\s*<(\?xml|!--|!doctype|html|quiz|question)/i;

/** The text decides the format, since GIFT and Aiken are both saved as .txt. */
function entriesIn(text: string): Iterable<Entry> {
  if (XML.test(text) || /<quiz>\s*<(question|!--)/.test(text)) return moodleXmlEntries(text);
  const lines = text.split("\n").map((line) => line.replace(/\s+/g, " ").trim());
  const answerLines = lines.filter((line) => ANSWER_LINE.test(line) && !line.includes("{")).length;
  if (
    answerLines > 0 &&
    answerLines >= lines.filter((line) => line.endsWith("}") && !OPTION_LINE.test(line)).length / 2
  )
    return aikenEntries(lines);
  return text.includes("{") ? giftEntries(text) : [];
}

export async function readBank(bytes: Buffer): Promise<QuestionImport> {
  const format = await documentFormat(bytes);
  if (format) throw wrongFormat(format, "questions");
  const bank: QuestionImport = { questions: [], skipped: [] };
  let count = 0;
  for (const { title, read } of entriesIn(textOf(bytes, "questions"))) {
    count += 1;
    if (count > limits.bankQuestions) throw refuse(413, "too_large.questions", { max: limits.bankQuestions });
    try {
      bank.questions.push(toQuestion(read()));
    } catch (skip) {
      if (!(skip instanceof Skip)) throw skip;
      bank.skipped.push({ title: excerpt(title) || `#${count}`, ...because(skip.refusal) });
    }
  }
  if (count === 0) throw refuse(415, "unsupported_file.noQuestions");
  return bank;
}

/** As JSON, which the thread that answers requests only has to pass on. */
export async function readBankAsJson(bytes: Uint8Array): Promise<string> {
  return JSON.stringify(await readBank(Buffer.from(bytes)));
}
