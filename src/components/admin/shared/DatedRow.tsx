import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow, type IconName } from "@/components/ui";
import { formatDateTime } from "@/i18n/format";
import { ActionSheet } from "./ActionSheet";
import { DeleteButton } from "./DeleteButton";

export type DatedRowProps = {
  title: string;
  at: string;
  icon: IconName;
  onEdit: () => void;
  onDelete: () => Promise<unknown>;
};

/** An assignment or an event. */
export function DatedRow({ title, at, icon, onEdit, onDelete }: DatedRowProps): ReactElement {
  const { t } = useTranslation();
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
