import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ContinueCard } from "@/components/home/ContinueCard";
import { GoalsCard } from "@/components/home/GoalsCard";
import { Recommendations } from "@/components/home/Recommendations";
import { Upcoming } from "@/components/home/Upcoming";
import { InstallHint } from "@/components/shell/InstallHint";
import { Button, Column, QueryView, Screen, Skeleton, TwoColumns } from "@/components/ui";
import { useCourses } from "@/hooks/sync/useCourses";
import { formatDay } from "@/i18n/format";

export default function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const courses = useCourses();
  const actions = (
    <>
      <Button iconOnly icon="download" label={t("home.downloads")} onPress={() => router.push("/downloads")} />
      <Button iconOnly icon="person" label={t("home.account")} onPress={() => router.push("/account")} />
    </>
  );
  const today = (
    <>
      <Column>
        <QueryView query={courses} skeleton={<Skeleton count={1} />}>
          {(all) => <ContinueCard courses={all} />}
        </QueryView>
        <GoalsCard />
      </Column>
      <Upcoming />
      <InstallHint dismissible />
    </>
  );
  return (
    <Screen title={t("home.title")} overline={formatDay(new Date())} actions={actions}>
      <TwoColumns
        gap="xl"
        first={today}
        second={<Recommendations enrolledIds={courses.data?.map(({ programId }) => programId) ?? []} />}
      />
    </Screen>
  );
}
