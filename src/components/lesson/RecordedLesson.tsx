import type { ReactElement } from "react";
import type { LessonContent } from "@/data/lessonFiles";
import { useTimeSpent } from "@/hooks/lesson/useTimeSpent";
import { CaseStudyLesson } from "./CaseStudyLesson";
import { CourseLesson } from "./course/CourseLesson";
import { QuizLesson } from "./QuizLesson";
import { SimulationLesson } from "./SimulationLesson";
import { VideoLesson } from "./VideoLesson";

const SCREENS = { video: VideoLesson, quiz: QuizLesson, simulation: SimulationLesson, caseStudy: CaseStudyLesson };

/** An open lesson whose progress counts. */
export function RecordedLesson({ lesson, files }: LessonContent): ReactElement {
  useTimeSpent(lesson);
  const LessonScreen = lesson.course ? CourseLesson : SCREENS[lesson.type];
  return <LessonScreen lesson={lesson} files={files} />;
}
