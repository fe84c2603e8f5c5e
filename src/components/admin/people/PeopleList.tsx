import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, EmptyState, PagedTable, Screen, SegmentedControl } from "@/components/ui";
import { usePeopleSearch } from "@/hooks/admin/usePeople";
import { ConnectionNote } from "../shared/ConnectionNote";
import { PersonBadges } from "./PersonBadges";
import { PersonSearch } from "./PersonSearch";
import { PersonSheet } from "./PersonSheet";

const VIEWS = ["everyone", "admin"] as const;

const open = ({ id }: { id: string }): void => router.push(`/manage/person/${id}`);

export function PeopleList(): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>("everyone");
  const { query, search } = usePeopleSearch(view === "admin" ? view : undefined);
  const [adding, setAdding] = useState(false);

  const header = (
    <>
      {query.data && <ConnectionNote />}
      <PersonSearch {...search} />
      <SegmentedControl
        label={t("admin.people.show")}
        options={VIEWS.map((value) => ({ value, label: t(`admin.people.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
    </>
  );

  return (
    <Screen
      body="list"
      title={t("admin.people.title")}
      back="/manage"
      footer={<Button label={t("admin.people.add")} onPress={() => setAdding(true)} />}
    >
      <PagedTable
        label={t("admin.people.title")}
        query={query}
        header={header}
        empty={
          <EmptyState icon="search-off" title={t("admin.people.noMatch")} message={t("admin.people.noMatchHint")} />
        }
        icon={() => "person"}
        onOpen={open}
        columns={[
          { title: t("admin.people.name"), cell: (person) => person.displayName || t("admin.people.unnamed") },
          { title: t("admin.people.email"), cell: (person) => person.email },
          { title: t("admin.people.organisation"), cell: (person) => person.organisation },
          { title: t("admin.people.role"), cell: (person) => <PersonBadges person={person} /> },
        ]}
      />
      {adding && <PersonSheet onSaved={open} onClose={() => setAdding(false)} />}
    </Screen>
  );
}
