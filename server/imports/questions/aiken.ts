import { FULL_MARK, Skip, type Draft, type Entry } from "./draft";

export const ANSWER_LINE = /^(?:(?:correct )?answers?|r[ée]ponse|respuesta|odpowied[źz]) ?:(.*)$/i;
export const OPTION_LINE = /^\(?([a-z]) ?[.)] ?(.*)$/i;
/** Not part of Aiken, but common in banks that were written for it. */
const FEEDBACK_LINE = /^(?:feedback|explanation) ?: ?(.*)$/i;

type Written = { stem: string[]; options: string[]; inOrder: boolean; answer?: string; feedback?: string };

const indexOf = (letter: string): number => letter.toUpperCase().charCodeAt(0) - "A".charCodeAt(0);
const begin = (stem: string[]): Written => ({ stem, options: [], inOrder: true });

/** "B", "A, C", or "B. " followed by that option's own text. */
function correctOf(answer: string, options: string[]): number[] {
  const [, letter = "", text] = OPTION_LINE.exec(answer) ?? [];
  const letters = letter && (!text || text === options[indexOf(letter)]) ? [letter] : answer.split(/ ?[,;] ?/);
  if (!letters.every((one) => /^[a-z]$/i.test(one) && indexOf(one) < options.length))
    throw new Skip("unknownAnswer", { answer: answer.slice(0, 40) });
  return letters.map(indexOf);
}

function readQuestion({ stem, options, inOrder, answer, feedback }: Written): Draft {
  if (options.length === 0) throw new Skip(answer === undefined ? "noAnswers" : "noOptions");
  if (answer === undefined) throw new Skip("noAnswerLine");
  if (!inOrder) throw new Skip("letters");
  const correct = new Set(correctOf(answer, options));
  const choices = options.map((text, index) => ({ text, weight: correct.has(index) ? FULL_MARK : 0 }));
  return { kind: correct.size > 1 ? "multi" : "single", text: stem.join("\n"), choices, feedback };
}

/** Questions need no empty line between them, and may have one after every line. */
function* questionsIn(lines: string[]): Generator<Written> {
  let question = begin([]);
  /** The lines since the last option: its own rest, or the next question if no answer comes. */
  let loose: string[] = [];

  for (const [index, line] of lines.entries()) {
    if (line === "") continue;
    if (question.answer !== undefined) {
      const feedback = FEEDBACK_LINE.exec(line)?.[1];
      yield { ...question, feedback };
      question = begin([]);
      if (feedback !== undefined) continue;
    }
    const answer = ANSWER_LINE.exec(line)?.[1];
    const [, letter = "", option = ""] = OPTION_LINE.exec(line) ?? [];
    const isFirstOption = letter !== "" && indexOf(letter) === 0;

    if (question.options.length > 0 && isFirstOption && loose.length > 0) {
      yield question;
      question = begin(loose);
      loose = [];
    }
    const { stem, options } = question;
    if (answer !== undefined || (options.length > 0 ? letter !== "" : isFirstOption && stem.length > 0)) {
      if (loose.length > 0) options.push([options.pop(), ...loose].join(" "));
      loose = [];
      if (answer !== undefined) question.answer = answer.trim();
      else question.inOrder = options.push(option) === indexOf(letter) + 1 && question.inOrder;
    } else if (options.length > 0) loose.push(line);
    else if (stem.length > 0 && lines[index - 1] === "") {
      yield question;
      question = begin([line]);
    } else stem.push(line);
  }
  if (question.stem.length > 0 || question.answer !== undefined) yield question;
  if (loose.length > 0) yield begin(loose);
}

export function* aikenEntries(lines: string[]): Generator<Entry> {
  for (const question of questionsIn(lines))
    yield { title: question.stem.join(" ") || `ANSWER: ${question.answer}`, read: () => readQuestion(question) };
}
