import type { CourseItem, CourseStandard } from "../schemas/course";
import type { Cmi } from "./scos";

const SCORE = "score\\.(raw|min|max|scaled)";
const objective = (fields: string): string => `objectives\\.\\d{1,3}\\.(id|${SCORE}|${fields})`;
const RESULT_2004 = "completion_status|success_status|progress_measure";

/** What a course gets back at its next launch. Its log of answers and its times are not kept. */
const KEPT: Record<CourseStandard, RegExp | undefined> = {
  html: undefined,
  scorm12: new RegExp(
    `^cmi\\.(suspend_data|core\\.(lesson_location|lesson_status|${SCORE})|${objective("status")}` +
      "|student_preference\\.(audio|language|speed|text))$",
  ),
  scorm2004: new RegExp(
    `^cmi\\.(suspend_data|location|${RESULT_2004}|${SCORE}|${objective(RESULT_2004)}` +
      "|learner_preference\\.(audio_level|language|delivery_speed|audio_captioning))$",
  ),
};

export const isKept = (standard: CourseStandard, name: string): boolean => KEPT[standard]?.test(name) ?? false;

export type Learner = { id: string; name: string };

/** What the API holds when a SCO starts. It resumes whatever it set `exit` to, since many never set that. */
export function launchCmi(standard: CourseStandard, item: CourseItem, learner: Learner, saved: Cmi): Cmi {
  const kept = Object.entries(saved).filter(([name]) => isKept(standard, name));
  const entry = kept.length > 0 ? "resume" : "ab-initio";
  const given =
    standard === "scorm12"
      ? {
          "core.student_id": learner.id,
          "core.student_name": learner.name,
          "core.entry": entry,
          "core.credit": "credit",
          launch_data: item.launchData,
          "student_data.mastery_score": item.masteryScore,
          "student_data.max_time_allowed": item.maxTimeAllowed,
          "student_data.time_limit_action": item.timeLimitAction,
        }
      : {
          learner_id: learner.id,
          learner_name: learner.name,
          entry,
          launch_data: item.launchData,
          scaled_passing_score: item.scaledPassingScore,
          completion_threshold: item.completionThreshold,
          max_time_allowed: item.maxTimeAllowed,
          time_limit_action: item.timeLimitAction,
        };
  const known = Object.entries(given).flatMap(([name, value]) =>
    value === undefined ? [] : [[`cmi.${name}`, `${value}`]],
  );
  return Object.fromEntries([...kept, ...known]) as Cmi;
}

/**
 * Where the manifest names a mark, SCORM lets that overrule what the course says. It is applied at each report and not
 * only at the end, because a completion that has been stored is final.
 */
export function judgedByMarks(item: CourseItem, cmi: Cmi): Cmi {
  function judge(name: string, measure: string, mark: number | undefined, [reached, missed]: [string, string]): Cmi {
    const value = parseFloat(cmi[measure] ?? "");
    return mark === undefined || Number.isNaN(value) ? {} : { [name]: value >= mark ? reached : missed };
  }
  const underWay = cmi["cmi.core.lesson_status"] === "incomplete";
  return {
    ...cmi,
    ...(!underWay && judge("cmi.core.lesson_status", "cmi.core.score.raw", item.masteryScore, ["passed", "failed"])),
    ...judge("cmi.success_status", "cmi.score.scaled", item.scaledPassingScore, ["passed", "failed"]),
    ...judge("cmi.completion_status", "cmi.progress_measure", item.completionThreshold, ["completed", "incomplete"]),
  };
}
