import { videoOf } from "@/domain/learning/completion";
import type { PackagedLesson } from "@/domain/schemas/catalog";
import type { Span } from "@/domain/schemas/progress";
import { createReflectionEditor, refusedItemsOf, SyncError } from "@/offline/sync";
import { playCourse } from "./courses";
import type { OpenTab, SimDevice, User, World } from "./world";

export type Scene = { world: World; user: User; tab: OpenTab; lesson: PackagedLesson };

async function watch({ world: { random }, user, tab, lesson }: Scene): Promise<void> {
  const { saved, tried } = user.story.lesson(lesson.id);
  const { sha256, durationSec = 0 } = videoOf(lesson)!;
  const from = random.pick([0, random.below(durationSec * 2) / 2]);
  const to = Math.min(durationSec, from + 0.5 + random.below(durationSec));
  const played: [string, Span] = [sha256, [from, to]];
  tried.spans.push(played);
  await tab.engine.savePlayback(lesson, { positionSec: to, played: [played[1]] });
  saved.spans.push(played);
  saved.positionSec = Math.max(saved.positionSec, Math.floor(to));
}

/** Typing only ever appends, so a text that starts with another was typed into it. */
async function reflect({ world: { random }, user, tab, lesson }: Scene): Promise<void> {
  const { saved, tried } = user.story.lesson(lesson.id);
  if (!tab.editors.has(lesson.id) || random.chance(0.15)) {
    tab.editors.set(lesson.id, createReflectionEditor(tab.engine, lesson));
    tab.editors.get(lesson.id)!.watch();
  }
  const editor = tab.editors.get(lesson.id)!;
  const { others, text } = editor.view.get();
  if (others.length > 0 && random.chance(0.5)) {
    const other = random.pick(others);
    if (random.chance(0.6)) return editor.switchTo(other);
    tried.discards.push(other.text);
    return editor.discard(other);
  }
  const typed = `${text}${user.mark}${random.uuid().slice(0, 18)} `;
  await editor.type(typed);
  if (editor.view.get().status === "saved" && editor.view.get().text === typed) saved.texts.push(typed);
}

async function takeQuiz({ world: { random }, user, tab: { engine }, lesson }: Scene): Promise<void> {
  const draft = await engine.startAttempt(lesson);
  const answers = draft.questions.map(() => [random.below(2)]);
  await engine.saveAnswer(draft, 0, answers[0]!);
  if (random.chance(0.25)) return;

  const right = draft.questions.filter(({ correct }, index) => correct[0] === answers[index]![0]).length;
  const story = user.story.attempts.get(draft.attemptId) ?? {
    lessonId: lesson.id,
    maxAttempts: draft.quizSettings.maxAttempts,
    scores: [],
    saved: false,
  };
  user.story.attempts.set(draft.attemptId, story);
  story.scores.push((right * 100) / answers.length);
  const taps = Array.from({ length: 1 + random.below(2) }, () => engine.submitAttempt({ ...draft, answers }));
  const { scorePercent } = await Promise.any(taps).catch(({ errors }) => Promise.reject(errors[0]));
  Object.assign(story, { saved: true, scores: story.scores.filter((score) => score === scorePercent) });
}

async function spendTime({ world: { random }, user, tab: { engine }, lesson }: Scene): Promise<void> {
  const { saved, tried } = user.story.lesson(lesson.id);
  const seconds = random.below(30);
  const before = engine.state.get().progress.get(lesson.id)?.work.timeSpentSec ?? 0;
  tried.timeSpentSec += seconds;
  await engine.addTimeSpent(lesson, seconds);
  // Another tab may have found the row damaged, and begun it anew.
  const mended = [...engine.state.get().damaged.keys()].some((id) => id.includes(lesson.id));
  saved.timeSpentSec = Math.max(saved.timeSpentSec, mended ? seconds : before + seconds);
}

const BY_TYPE: Record<PackagedLesson["type"], (scene: Scene) => Promise<void>> = {
  video: watch,
  caseStudy: reflect,
  quiz: takeQuiz,
  simulation: (scene) => (scene.lesson.course ? playCourse(scene) : scene.tab.engine.completeSimulation(scene.lesson)),
};

const UNKNOWN_LESSON = "never-authored";

/** Begins one thing that a learner does. It is not awaited: it races whatever else the step begins. */
export function learn(world: World, device: SimDevice, tab: OpenTab, user: User): void {
  const { random } = world;
  const lesson = random.pick(device.download.lessons);
  const [refused] = refusedItemsOf(tab.engine.state.get());
  let action: Promise<void>;
  if (refused && random.chance(0.2)) action = tab.engine.sendAgain(refused);
  else if (random.chance(0.02)) action = spendTime({ world, user, tab, lesson: { ...lesson, id: UNKNOWN_LESSON } });
  else action = (random.chance(0.2) ? spendTime : BY_TYPE[lesson.type])({ world, user, tab, lesson });
  action.catch((error) => error instanceof SyncError || world.problems.push(`A learning call threw: ${error.stack}`));
}
