import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AlertPill, Button, Skeleton } from "@/components/ui";
import { mainFileOf, type LessonContent } from "@/data/lessonFiles";
import { useLoaded } from "@/hooks/lesson/useLoaded";
import { SimulationFrame } from "@/platform/simulation/SimulationFrame";
import { theme } from "@/theme";
import { LessonProblem } from "./LessonProblem";
import { LessonText } from "./LessonText";

const LEAST_HEIGHT = 360;
/** What the title, the restart button and the footer take of the window. */
const SURROUNDINGS_HEIGHT = 310;
const LONGEST_ADDRESS = 300;

export type SimulationProps = LessonContent & { onComplete: () => void };

export function Simulation({ lesson, files, onComplete }: SimulationProps): ReactElement {
  const { t } = useTranslation();
  const html = useLoaded(useCallback(() => files.readText(mainFileOf(lesson)), [files, lesson]));
  const [run, setRun] = useState(0);
  const height = Math.max(LEAST_HEIGHT, useWindowDimensions().height - SURROUNDINGS_HEIGHT);
  const [refusedLink, setRefusedLink] = useState<string>();
  const [left, setLeft] = useState(false);

  function restart(): void {
    setRun(run + 1);
    setRefusedLink(undefined);
    setLeft(false);
  }

  if (html.error) return <LessonProblem error={html.error} onRetry={html.reload} />;
  if (html.value === undefined) return <Skeleton count={2} />;
  return (
    <>
      <LessonText lesson={lesson} />
      {left ? (
        <AlertPill tone="warning" message={t("lesson.simulation.left")} />
      ) : (
        <View style={[styles.frame, { height }]}>
          <SimulationFrame
            key={run}
            html={html.value}
            title={lesson.title}
            onComplete={onComplete}
            onLink={(address) => setRefusedLink(address.slice(0, LONGEST_ADDRESS))}
            onLeft={() => setLeft(true)}
            onEnded={restart}
          />
        </View>
      )}
      {refusedLink !== undefined && <AlertPill message={t("lesson.simulation.link")} detail={refusedLink} />}
      <Button compact variant="quiet" icon="replay" label={t("lesson.simulation.restart")} onPress={restart} />
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderWidth: theme.sizes.line,
    borderColor: theme.colors.track,
    borderRadius: theme.radius.card,
    overflow: "hidden",
  },
});
