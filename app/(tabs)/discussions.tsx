import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConnectionNeeded } from "@/components/forums/ConnectionNeeded";
import { ForumCard } from "@/components/forums/ForumCard";
import { PagedList, Screen } from "@/components/ui";
import { useForums } from "@/hooks/forums/useForums";

export default function ForumsScreen(): ReactElement {
  const { t } = useTranslation();
  const forums = useForums();
  return (
    <Screen body="list" title={t("forums.title")}>
      {forums.data && <ConnectionNeeded message={t("forums.offline")} />}
      <PagedList grid query={forums} empty={null} renderItem={(forum) => <ForumCard forum={forum} />} />
    </Screen>
  );
}
