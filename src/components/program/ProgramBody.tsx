import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ProgramBadges } from "@/components/catalog/ProgramBadges";
import { Column, ListRow, Section, SlabGap, TwoColumns } from "@/components/ui";
import { useWide } from "@/hooks/layout/useWide";
import type { ProgramPage } from "@/hooks/program/useProgramPage";
import { formatDateTime } from "@/i18n/format";
import { CourseSummary } from "./CourseSummary";
import { ModuleList } from "./ModuleList";
import { ProgramOverview } from "./ProgramOverview";

export type ProgramBodyProps = { page: ProgramPage };

export function ProgramBody({ page }: ProgramBodyProps): ReactElement {
  const { program, course, assignments } = page;
  const { t } = useTranslation();
  const wide = useWide();
  // On a phone, someone who is enrolled came for the lessons, so the description follows them.
  const overviewLast = !!course && !wide;
  const overview = program && <ProgramOverview program={program} />;

  const summary = (
    <>
      {program && <ProgramBadges program={program} />}
      {course && <CourseSummary page={page} course={course} />}
      {!overviewLast && overview}
    </>
  );
  const outline = (
    <>
      {!wide && <SlabGap />}
      <ModuleList page={page} />
      {assignments.length > 0 && (
        <Section title={t("program.deadlines")} count={assignments.length}>
          <Column gap="none">
            {assignments.map(({ id, title, dueAt }) => (
              <ListRow key={id} icon="flag" title={title} detail={t("home.due", { date: formatDateTime(dueAt) })} />
            ))}
          </Column>
        </Section>
      )}
      <SlabGap />
      <ListRow
        icon="forum"
        title={t("program.forum")}
        detail={t("program.forumHint")}
        onPress={() => router.push(`/forum/${page.id}`)}
      />
      {overviewLast && overview && <Section title={t("program.about")}>{overview}</Section>}
    </>
  );
  return <TwoColumns first={summary} second={outline} />;
}
