/** Why a whole bank or list is refused, and, under `skipped_question` and `skipped_line`, why a part of one is left out. */
export const importRefusals = {
  "empty_file.import": "There is nothing to import. Choose another file, or paste the text.",
  "file_too_large.import": "An import can be at most {{megabytes}} MB. Split it into several files.",
  "too_large.questions": "A bank can hold at most {{max}} questions. Split it into several files.",
  "too_large.learners": "A list can hold at most {{max}} people. Split it into several lists.",
  "too_large.sheet": "This table is too large to read. Copy only the list into a new workbook, then choose that.",
  "not_utf8.questions":
    "This file is not in the UTF-8 encoding, so its letters would be garbled. Save it as plain text with the encoding UTF-8, or copy its text and paste it.",
  "not_utf8.learners":
    "This file is not in the UTF-8 encoding, so names would be garbled. In Excel, save it as “CSV UTF-8” or as a workbook (.xlsx), or copy its cells and paste them.",
  "unsupported_file.questions":
    "{{format}} files cannot be read as a question bank. Save it as plain text with the encoding UTF-8, or copy its text and paste it.",
  "unsupported_file.learners":
    "{{format}} files cannot be read as a list. Save it as a workbook (.xlsx) without a password or as “CSV UTF-8”, or copy its cells and paste them.",
  "unsupported_file.noQuestions":
    "No questions in GIFT, Aiken or Moodle XML were found. GIFT has its answers in braces, such as {=right ~wrong}. Aiken has options “A.” and “B.”, then a line such as “ANSWER: A”.",
  "unsupported_file.noAddresses":
    "No e-mail addresses were found. Give each person’s address, such as name@example.org.",
  "unsupported_file.noHeader":
    "It is not clear what the columns hold. Add a first row with their headings, such as Email, First name, Last name and Organisation.",
  "unsupported_file.addressColumns":
    "Several columns hold e-mail addresses. Give only the learners’ own column the heading “Email”.",
  "not_published.addLearners": "Learners can be added only to a published program. Publish it first.",
  "damaged_file.xml":
    "The XML is broken or cut off near line {{line}}. Export the bank again. If you edit it, use a text editor, since a word processor changes its quotation marks.",
  "damaged_file.workbook": "The workbook is incomplete or damaged. Save it again, then choose it.",
  "damaged_file.quote": "A quotation mark on line {{line}} is never closed. Close or delete it, then try again.",

  "skipped_question.shortAnswer": "It asks for a typed answer. A quiz has only choice and true/false questions.",
  "skipped_question.numerical": "It asks for a number. A quiz has only choice and true/false questions.",
  "skipped_question.matching": "It is a matching question. A quiz has only choice and true/false questions.",
  "skipped_question.essay": "It is an essay question. A quiz has only choice and true/false questions.",
  "skipped_question.otherType": "Its type is “{{type}}”. A quiz has only choice and true/false questions.",
  "skipped_question.noAnswers": "It is text with no answers after it.",
  "skipped_question.noText": "The question or one of its options has no text.",
  "skipped_question.picture": "It holds a picture, a formula or a recording, which a quiz cannot show.",
  "skipped_question.braces":
    "Its braces do not hold exactly one set of answers. Put an empty line between questions, and write \\{ and \\} for braces in the text.",
  "skipped_question.strayMark":
    "It is not clear where its answers begin and end. Put each on a line of its own, and write \\=, \\~ and \\# for those signs in the text.",
  "skipped_question.weight": "An answer’s weight is not a percentage from -100 to 100.",
  "skipped_question.noOptions":
    "It has no options. Put each on a line of its own, beginning with “A.”, “B.” and so on.",
  "skipped_question.letters": "Its options are not lettered A, B, C in order.",
  "skipped_question.noAnswerLine": "It has no line such as “ANSWER: A” after its options.",
  "skipped_question.unknownAnswer": "Its answer, “{{answer}}”, is not the letter of one of its options.",
  "skipped_question.noneRight": "None of its options is marked as right.",
  "skipped_question.severalRight":
    "It takes one answer, but several options are marked as fully right. Mark only one, or give each right option a share, such as ~%50% in GIFT.",
  "skipped_question.optionCount": "A question needs from 2 to {{max}} options.",
  "skipped_question.sameOptions": "Two of its options read the same.",
  "skipped_question.longText": "The question has more than {{max}} characters.",
  "skipped_question.longOption": "An option has more than {{max}} characters.",
  "skipped_question.longFeedback": "Its feedback has more than {{max}} characters.",
  "skipped_question.garbled": "It holds garbled characters. Type it again.",

  "skipped_line.noAddress": "It has no e-mail address.",
  "skipped_line.badAddress": "This is not one valid e-mail address.",
  "skipped_line.repeated": "The same address is on line {{line}}.",
  "skipped_line.aboveHeader": "It stands above the row of headings.",
  "skipped_line.extraCells": "It has more cells than there are headings. A comma in a name may have split a cell.",
  "skipped_line.name": "The name has more than {{max}} characters, or garbled ones.",
  "skipped_line.organisation": "The organisation has more than {{max}} characters, or garbled ones.",
  "skipped_line.suspended": "This person’s account is suspended.",
  "skipped_line.otherSheet":
    "Only the first sheet with addresses is read. Copy the cells of the sheet “{{sheet}}” and paste them to add those people.",
} as const;
