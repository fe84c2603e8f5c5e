import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, type ScrollView } from "react-native";
import { AlertPill, Button, Screen, TwoColumns } from "@/components/ui";
import type { Lesson } from "@/domain/schemas/catalog";
import { useWide } from "@/hooks/layout/useWide";
import { useLessonPlace } from "@/hooks/lesson/useLessonPlace";
import { joinFacts } from "@/i18n/format";
import { LessonOutline } from "./LessonOutline";

/** In a lower window, such as a phone on its side or with large text, a sticky footer would crowd out the lesson. */
const STICKY_FROM_HEIGHT = 520;

export type LessonFrameProps = {
  /** Absent while the lesson is not open. */
  lesson?: Pick<Lesson, "title" | "type">;
  footer?: ReactNode;
  /** Given while a write has failed. */
  saveAgain?: () => void;
  /** A new page starts at the top. */
  page?: number;
  children: ReactNode;
};

/** The screen around a lesson of any type. */
export function LessonFrame({ lesson, footer, saveAgain, page, children }: LessonFrameProps): ReactElement {
  const { t } = useTranslation();
  const place = useLessonPlace();
  const wide = useWide();
  const { height, fontScale } = useWindowDimensions();
  const sticky = height / fontScale >= STICKY_FROM_HEIGHT;
  const scroll = useRef<ScrollView>(null);
  useEffect(() => scroll.current?.scrollTo({ y: 0, animated: false }), [page]);

  const lessons = place.course?.lessons ?? [];
  const named = lesson ?? lessons[place.index];
  const overline = joinFacts(
    place.index !== -1 && t("lesson.place", { number: place.index + 1, total: lessons.length }),
    named && t(`common.lessonTypes.${named.type}`),
  );
  const failure = saveAgain && (
    <AlertPill tone="danger" message={t("sync.storage.write")}>
      <Button compact variant="quiet" label={t("lesson.saveAgain")} onPress={saveAgain} />
    </AlertPill>
  );

  return (
    <Screen
      title={named?.title ?? t("lesson.title")}
      overline={overline}
      back={`/program/${place.programId}`}
      titleBelow
      scrollRef={scroll}
      footer={
        (failure || (sticky && footer)) && (
          <>
            {failure}
            {sticky && footer}
          </>
        )
      }
    >
      <TwoColumns
        wider="first"
        first={
          <>
            {children}
            {!sticky && footer}
          </>
        }
        second={wide && <LessonOutline place={place} />}
      />
    </Screen>
  );
}
