import { useRef } from "react";
import type { PackagedLesson } from "@/domain/schemas/catalog";
import { quizStatusOf, type QuizDraft } from "@/offline/sync";
import { haptics } from "@/platform/haptics";
import { useSession } from "../useSession";
import { useQuizSteps, type QuizSteps } from "./useQuizSteps";
import { useSaver, type Saver } from "./useSaver";

export type QuizAttemptForm = Pick<Saver, "failure"> & { steps: QuizSteps; submit(): void };

/** One attempt. It begins with the first answer, so that a look at the quiz ties nobody to that version. */
export function useQuizAttempt(lesson: PackagedLesson, onSubmitted: () => void): QuizAttemptForm {
  const { sync } = useSession();
  const { save, failure } = useSaver();
  const begun = useRef<Promise<QuizDraft>>(undefined);
  const storedDraft = (): QuizDraft | undefined => quizStatusOf(sync.state.get(), lesson).draft;

  // Every call shares one attempt id, which is what makes a second tap on Submit harmless.
  function draft(): Promise<QuizDraft> {
    return (begun.current ??= sync.startAttempt(lesson).catch((error: unknown) => {
      begun.current = undefined;
      throw error;
    }));
  }

  async function saveAnswers(answers: number[][], page: number): Promise<void> {
    const attempt = await draft();
    const stored = storedDraft()?.answers;
    const unsaved = [...answers.entries()].filter(
      ([index, chosen]) => index === page || String(chosen) !== String(stored?.[index]),
    );
    await Promise.all(unsaved.map(([index, chosen]) => sync.saveAnswer(attempt, index, chosen)));
  }

  const steps = useQuizSteps(storedDraft() ?? lesson, (answers, page) => save(() => saveAnswers(answers, page)));

  async function submit(): Promise<void> {
    const { passed } = await sync.submitAttempt({ ...(await draft()), answers: steps.answers });
    if (passed) haptics.succeed();
    onSubmitted();
  }

  return { steps, failure, submit: () => save(submit) };
}
