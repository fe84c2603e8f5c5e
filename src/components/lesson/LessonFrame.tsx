import { createContext, use, useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, type ScrollView } from "react-native";
import { LessonDownloadButton } from "@/components/downloads/LessonDownloadButton";
import { AlertPill, Button, Screen, TwoColumns } from "@/components/ui";
import type { Lesson } from "@/domain/schemas/catalog";
import { useWide } from "@/hooks/layout/useWide";
import { useLessonPlace } from "@/hooks/lesson/useLessonPlace";
import type { SaveFailure } from "@/hooks/lesson/useSaver";
import { useErrorText } from "@/hooks/useErrorText";
import { joinDetails } from "@/i18n/format";
import { LessonOutline } from "./LessonOutline";
import { lessonTypeLook } from "./lessonTypeLook";

/** In a lower window, such as a phone on its side or with large text, a sticky footer would crowd out the lesson. */
const STICKY_FROM_HEIGHT = 520;

/** What stands above the open lesson, whatever its type. */
export const LessonNoticeContext = createContext<ReactNode>(null);

export type LessonFrameProps = {
  /** Absent while the lesson is not open. */
  lesson?: Pick<Lesson, "title" | "type">;
  footer?: ReactNode;
  failure?: SaveFailure;
  /** A new page starts at the top. */
  page?: number;
  children: ReactNode;
};

export function SaveAlert({ failure }: { failure: SaveFailure }): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  return (
    <AlertPill tone="danger" message={errorText(failure.error)}>
      <Button compact variant="quiet" label={t("lesson.saveAgain")} onPress={failure.saveAgain} />
    </AlertPill>
  );
}

/** The screen around a lesson of any type. */
export function LessonFrame({ lesson, footer, failure, page, children }: LessonFrameProps): ReactElement {
  const { t } = useTranslation();
  const notice = use(LessonNoticeContext);
  const place = useLessonPlace();
  const wide = useWide();
  const { height, fontScale } = useWindowDimensions();
  const sticky = height / fontScale >= STICKY_FROM_HEIGHT;
  const scroll = useRef<ScrollView>(null);
  useEffect(() => scroll.current?.scrollTo({ y: 0, animated: false }), [page]);

  const lessons = place.course?.lessons ?? [];
  const named = lesson ?? lessons[place.index];
  const overline = joinDetails(
    place.index !== -1 && t("lesson.place", { number: place.index + 1, total: lessons.length }),
    named && lessonTypeLook(t, named.type).label,
  );
  const alert = failure && <SaveAlert failure={failure} />;

  return (
    <Screen
      title={named?.title ?? t("lesson.title")}
      overline={overline}
      back={`/program/${place.programId}`}
      titleBelow
      scrollRef={scroll}
      footer={
        (alert || (sticky && footer)) && (
          <>
            {alert}
            {sticky && footer}
          </>
        )
      }
    >
      <TwoColumns
        wider="first"
        first={
          <>
            {notice}
            {children}
            {!sticky && footer}
            {lesson?.type === "video" && !notice && (
              <LessonDownloadButton programId={place.programId} lessonId={place.lessonId} />
            )}
          </>
        }
        second={wide && <LessonOutline place={place} />}
      />
    </Screen>
  );
}
