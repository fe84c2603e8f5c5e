import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConnectionNeeded } from "@/components/forums/ConnectionNeeded";
import { ForumCard } from "@/components/forums/ForumCard";
import { PagedList, Screen } from "@/components/ui";
import type { Forum } from "@/domain/schemas/forums";
import { useServerList } from "@/hooks/useServerList";

export default function ForumsScreen(): ReactElement {
  const { t } = useTranslation();
  const forums = useServerList<Forum>("/forums");
  return (
    <Screen body="list" title={t("forums.title")}>
      {forums.data && <ConnectionNeeded message={t("forums.offline")} />}
      <PagedList grid query={forums} empty={null} renderItem={(forum) => <ForumCard forum={forum} />} />
    </Screen>
  );
}
