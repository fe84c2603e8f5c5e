import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge, EmptyState, ListRow, PagedList, Row, Screen, SearchField, Text } from "@/components/ui";
import type { Person } from "@/domain/schemas/administration";
import { usePeopleSearch } from "@/hooks/admin/useAdminReads";
import { ConnectionNote } from "../shared/ConnectionNote";
import { rankOf, RoleSheet } from "./RoleSheet";

export function PeopleList(): ReactElement {
  const { t } = useTranslation();
  const { query, search, searching } = usePeopleSearch();
  const [chosen, setChosen] = useState<Person>();

  const header = (
    <>
      {query.data && <ConnectionNote />}
      <SearchField label={t("admin.people.search")} {...search} />
      {!searching && <Text ink="secondary">{t("admin.people.hint")}</Text>}
    </>
  );

  return (
    <Screen narrow body="list" title={t("admin.people.title")} back="/manage">
      <PagedList
        shape="row"
        query={query}
        header={header}
        empty={
          <EmptyState icon="search-off" title={t("admin.people.noMatch")} message={t("admin.people.noMatchHint")} />
        }
        renderItem={(person) => (
          <ListRow
            icon="person"
            title={person.displayName || t("admin.people.unnamed")}
            detail={person.email}
            onPress={() => setChosen(person)}
          >
            <Row>
              <Badge
                tone={person.role === "admin" ? "accent" : "neutral"}
                label={t(`admin.people.ranks.${rankOf(person)}`)}
              />
            </Row>
          </ListRow>
        )}
      />
      {chosen && <RoleSheet person={chosen} onClose={() => setChosen(undefined)} />}
    </Screen>
  );
}
