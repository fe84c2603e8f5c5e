import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow, type IconName } from "@/components/ui";
import { formatDateTime } from "@/i18n/format";
import { ActionSheet } from "./ActionSheet";
import { DeleteButton } from "./DeleteButton";

export type DeleteDateProps = { title: string; onDelete: () => Promise<unknown> };

/** Deletes an assignment or an event, after asking. */
export function DeleteDate({ title, onDelete }: DeleteDateProps): ReactElement {
  const { t } = useTranslation();
  const [deleting, setDeleting] = useState(false);
  return (
    <>
      <DeleteButton title={title} onPress={() => setDeleting(true)} />
      {deleting && (
        <ActionSheet
          destructive
          title={t("admin.deleteTitle", { title })}
          message={t("admin.dates.deleteMessage")}
          confirmLabel={t("common.delete")}
          run={onDelete}
          onClose={() => setDeleting(false)}
        />
      )}
    </>
  );
}

export type DatedRowProps = DeleteDateProps & { at: string; icon: IconName; onEdit: () => void };

export function DatedRow({ title, at, icon, onEdit, onDelete }: DatedRowProps): ReactElement {
  const trailing = <DeleteDate title={title} onDelete={onDelete} />;
  return <ListRow icon={icon} title={title} detail={formatDateTime(at)} onPress={onEdit} trailing={trailing} />;
}
