import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, PagedTable, Screen } from "@/components/ui";
import type { AuditEntry } from "@/domain/schemas/audit";
import { useAudit } from "@/hooks/admin/usePeople";
import { formatDateTime, joinDetails } from "@/i18n/format";
import { ConnectionNote } from "../shared/ConnectionNote";

/** Two people may share a name, so the address is given too. */
function nameOf(t: TFunction, person: AuditEntry["actor"]): string {
  if (!person) return t("admin.audit.formerUser");
  return person.displayName ? t("admin.audit.named", { name: person.displayName, email: person.email }) : person.email;
}

function describe(t: TFunction, { event, subject }: AuditEntry): string {
  const person = nameOf(t, subject);
  if (event.action === "roleChanged") return t(`admin.audit.roles.${event.role}`, { person });
  if (event.action === "learnersAdded") return t("admin.audit.actions.learnersAdded", event);
  if (event.action === "settingsChanged") {
    const fields = event.fields.map((field) =>
      t(`admin.audit.settings.${field}` as "admin.audit.settings.name", field),
    );
    return t("admin.audit.actions.settingsChanged", { settings: joinDetails(...fields) });
  }
  return t(`admin.audit.actions.${event.action}`, { program: "", ...event, person });
}

export function ActivityList(): ReactElement {
  const { t } = useTranslation();
  const query = useAudit();
  return (
    <Screen body="list" title={t("admin.audit.title")} back="/manage">
      <PagedTable
        label={t("admin.audit.title")}
        query={query}
        header={query.data && <ConnectionNote />}
        empty={<EmptyState icon="history" title={t("admin.audit.empty")} message={t("admin.audit.emptyHint")} />}
        columns={[
          { title: t("admin.audit.what"), share: 3, cell: (entry) => describe(t, entry) },
          { title: t("admin.audit.who"), share: 2, cell: ({ actor }) => nameOf(t, actor) },
          { title: t("admin.audit.when"), cell: ({ at }) => formatDateTime(at) },
        ]}
      />
    </Screen>
  );
}
