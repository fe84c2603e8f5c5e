import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { LessonPlayer } from "@/components/lesson/LessonPlayer";

export default function LessonRoute(): ReactElement {
  const { lessonId } = useLocalSearchParams<{ lessonId: string }>();
  return <LessonPlayer key={lessonId} />;
}
