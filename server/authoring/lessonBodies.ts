import type { FastifyRequest, FastifySchemaCompiler } from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import { z } from "zod";
import { limits, MB } from "@/domain/limits";
import { createPause } from "@/domain/pause";
import { questionInputSchema, type QuestionInput } from "@/domain/schemas/authoring";

const pause = createPause();

const questionList = z.array(z.unknown()).max(limits.quizQuestions);
const withQuestions = z.object({ questions: questionList });
const verdicts = new WeakMap<object, z.ZodSafeParseResult<QuestionInput>>();

/** Fastify validates a body in one go, which for the longest quiz would hold up every other request. */
async function checkQuestionsAhead({ body }: FastifyRequest): Promise<void> {
  for (const question of withQuestions.safeParse(body).data?.questions ?? []) {
    await pause();
    if (question instanceof Object) verdicts.set(question, questionInputSchema.safeParse(question));
  }
}

const checkedQuestion = z.unknown().transform((question, context) => {
  const { data, error } = verdicts.get(question as object) ?? questionInputSchema.safeParse(question);
  for (const issue of error?.issues ?? []) context.addIssue({ ...issue });
  return data;
});

const compileWithVerdicts: FastifySchemaCompiler<z.ZodObject> = (route) => {
  if (route.httpPart !== "body") return validatorCompiler(route);
  const questions = questionList.pipe(z.array(checkedQuestion)).optional();
  return validatorCompiler({ ...route, schema: route.schema.extend({ questions }) });
};

/** The options of a route whose body is a lesson. */
export const lessonBodyOptions = {
  // The longest quiz with six bytes to a character, which is how many JSON libraries write Chinese.
  bodyLimit: 14 * MB,
  preValidation: checkQuestionsAhead,
  preSerialization: <Lesson>(_request: unknown, _reply: unknown, lesson: Lesson): Promise<Lesson> =>
    pause().then(() => lesson),
  validatorCompiler: compileWithVerdicts as FastifySchemaCompiler<unknown>,
};
