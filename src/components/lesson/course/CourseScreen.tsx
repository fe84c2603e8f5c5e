import { useEffect, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AlertPill, Badge, Button, Column, EmptyState, ProgressBar, Skeleton, Text } from "@/components/ui";
import { SurfaceContext } from "@/components/ui/surface";
import type { LaunchState } from "@/data/courseLaunch";
import { useReturnFocus } from "@/hooks/layout/useFocus";
import { useCourseLaunch, type LaunchOrder } from "@/hooks/lesson/useCourseLaunch";
import { useObservable } from "@/hooks/useObservable";
import { useSession } from "@/hooks/useSession";
import { formatBytes } from "@/i18n/format";
import { observable } from "@/offline/observable";
import { holdBrowserExits } from "@/platform/browserExits";
import { CourseFrame } from "@/platform/course/CourseFrame";
import { CourseError } from "@/platform/course/types";
import { ModalLayer } from "@/platform/modal";
import { theme } from "@/theme";
import { LessonProblem } from "../LessonProblem";

/** In a lower window, such as a phone on its side, the bar stands beside the course. */
const BAR_ABOVE_FROM_HEIGHT = 480;
const NOT_LAUNCHED = observable<LaunchState>({ phase: "running" });

export type CourseScreenProps = {
  order: LaunchOrder;
  /** Shown in the bar once the course has reported it. */
  result?: string;
  /** Stands above the course. */
  notice?: ReactNode;
  onClosed: () => void;
};

/** One launch of a packaged course, over the whole window. */
export function CourseScreen({ order, result, notice, onClosed }: CourseScreenProps): ReactElement {
  const { t } = useTranslation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const low = useWindowDimensions().height < BAR_ABOVE_FROM_HEIGHT;
  const { value: launched, error, reload, percent } = useCourseLaunch(order);
  const { phase, link, problem = error } = useObservable(launched?.launch.state ?? NOT_LAUNCHED);
  const close = launched?.launch.close ?? onClosed;
  useReturnFocus();
  // Back closes the course first, as on Android. A frame that is just removed cannot report.
  useEffect(() => holdBrowserExits(close, true), [close]);
  useEffect(() => {
    if (phase === "closed") onClosed();
  }, [phase, onClosed]);

  const { title, lesson } = order;
  const size = formatBytes(lesson.files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0));
  const edges = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  return (
    <ModalLayer label={title} fade={false} onRequestClose={close}>
      <SurfaceContext value="page">
        <View style={[styles.screen, edges, low && styles.row]}>
          <View style={[styles.bar, !low && styles.row]}>
            <Button
              iconOnly
              variant="plain"
              icon="close"
              label={t("lesson.course.close")}
              busy={phase === "closing"}
              onPress={close}
            />
            {!low && (
              <>
                <View style={styles.fill}>
                  <Text variant="label" heading={2} numberOfLines={2}>
                    {title}
                  </Text>
                </View>
                <View role="status" style={styles.result}>
                  {!!result && <Badge tone="accent" icon="check" label={result} />}
                </View>
              </>
            )}
          </View>
          <View style={[styles.fill, !low && styles.underBar]}>
            {!!(notice || link || phase === "finished") && (
              <Column gap="xs" style={styles.notices}>
                {notice}
                {!!link && (
                  <AlertPill message={t("lesson.course.link")} detail={link}>
                    <Button
                      compact
                      variant="quiet"
                      label={t("common.close")}
                      onPress={() => launched?.launch.dismissLink()}
                    />
                  </AlertPill>
                )}
                {phase === "finished" && <AlertPill message={t("lesson.course.ended")} />}
              </Column>
            )}
            {launched && !problem ? (
              <CourseFrame
                address={launched.address}
                title={title}
                members={launched.members}
                listener={launched.launch}
              />
            ) : (
              <ScrollView contentContainerStyle={styles.page}>
                {problem ? (
                  <CourseProblem error={problem} onRetry={reload} />
                ) : percent === undefined ? (
                  <Skeleton count={2} />
                ) : (
                  <ProgressBar percent={percent} label={t("lesson.course.fetching", { size })} />
                )}
              </ScrollView>
            )}
          </View>
        </View>
      </SurfaceContext>
    </ModalLayer>
  );
}

function CourseProblem({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { coursePlayer } = useSession();
  if (!(error instanceof CourseError)) return <LessonProblem error={error} onRetry={onRetry} />;
  const { code } = error;
  const retry = code === "notLoaded" ? () => void coursePlayer.renew().then(onRetry) : onRetry;
  return (
    <EmptyState
      icon="error-outline"
      title={t(`lesson.course.${code}.title`)}
      message={t(`lesson.course.${code}.text`)}
      action={code === "noServer" ? undefined : { label: t("common.tryAgain"), onPress: retry }}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: theme.colors.page },
  row: { flexDirection: "row" },
  bar: { alignItems: "center", gap: theme.spacing.sm, padding: theme.spacing.xs },
  result: { paddingRight: theme.spacing.sm },
  fill: { flex: 1 },
  underBar: { borderTopWidth: theme.sizes.line, borderColor: theme.colors.track },
  notices: { padding: theme.spacing.sm },
  page: { padding: theme.spacing.lg },
});
