import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow, type IconName } from "@/components/ui";
import { formatDateTime } from "@/i18n/format";
import { ActionSheet } from "./ActionSheet";
import { DeleteButton } from "./DeleteButton";

type Deletable = { title: string; onDelete: () => Promise<unknown> };

/** Asks before an assignment or an event is deleted. */
export function DeleteDateSheet({ title, onDelete, onClose }: Deletable & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ActionSheet
      destructive
      title={t("admin.deleteTitle", { title })}
      message={t("admin.dates.deleteMessage")}
      confirmLabel={t("common.delete")}
      run={onDelete}
      onClose={onClose}
    />
  );
}

export type DatedRowProps = Deletable & { at: string; icon: IconName; onEdit: () => void };

export function DatedRow({ title, at, icon, onEdit, onDelete }: DatedRowProps): ReactElement {
  const [deleting, setDeleting] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        detail={formatDateTime(at)}
        onPress={onEdit}
        trailing={<DeleteButton title={title} onPress={() => setDeleting(true)} />}
      />
      {deleting && <DeleteDateSheet title={title} onDelete={onDelete} onClose={() => setDeleting(false)} />}
    </>
  );
}
