import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill } from "@/components/ui";
import { serverFiles } from "@/data/lessonFiles";
import { canShow } from "@/domain/learning/knownLessons";
import type { PackagedLesson } from "@/domain/schemas/catalog";
import { usePlayhead } from "@/hooks/lesson/usePlayhead";
import { useSession } from "@/hooks/useSession";
import { CaseStudy } from "./CaseStudy";
import { CoursePreview } from "./course/CoursePreview";
import { Lecture } from "./Lecture";
import { LessonText } from "./LessonText";
import { NewerLesson } from "./NewerLesson";
import { PreparingLesson } from "./PreparingLesson";
import { QuizPreview } from "./QuizPreview";
import { Simulation } from "./Simulation";

export type LessonPreviewProps = { lesson: PackagedLesson };

/** A lesson as learners get it, from the server, with nothing recorded. It goes inside a scrolling screen. */
export function LessonPreview({ lesson: given }: LessonPreviewProps): ReactElement {
  const { t } = useTranslation();
  const [prepared, setPrepared] = useState<PackagedLesson>();
  const lesson = given.preparing && prepared?.version === given.version ? prepared : given;
  const session = useSession();
  const files = useMemo(() => serverFiles(session), [session]);
  const [arrived, setArrived] = useState(false);
  const [run, setRun] = useState(0);
  const playhead = usePlayhead();
  const { type, questions, quizSettings } = lesson;

  if (!canShow(lesson)) return <NewerLesson />;
  if (lesson.preparing) return <PreparingLesson lesson={lesson} onReady={setPrepared} />;
  if (type === "video") return <Lecture lesson={lesson} files={files} playhead={playhead} />;
  if (type === "quiz" && questions && quizSettings) {
    return (
      <>
        <LessonText lesson={lesson} />
        <QuizPreview key={run} quiz={{ questions, quizSettings }} onRestart={() => setRun(run + 1)} />
      </>
    );
  }
  if (lesson.course) return <CoursePreview lesson={lesson} files={files} />;
  if (type !== "simulation") return <CaseStudy lesson={lesson} files={files} />;
  return (
    <>
      <AlertPill
        tone={arrived ? "success" : "info"}
        message={t(arrived ? "lesson.preview.arrived" : "lesson.preview.waiting")}
      />
      <Simulation lesson={lesson} files={files} onComplete={() => setArrived(true)} />
    </>
  );
}
