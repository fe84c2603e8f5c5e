import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow, type IconName } from "@/components/ui";
import { useWrite } from "@/hooks/admin/useWrite";
import { formatDateTime } from "@/i18n/format";
import { ActionSheet } from "./ActionSheet";
import { DeleteButton } from "./DeleteButton";

export type DatedRowProps = { title: string; at: string; icon: IconName; path: string; onEdit: () => void };

/** An assignment or an event, which lives on the server at `path`. */
export function DatedRow({ title, at, icon, path, onEdit }: DatedRowProps): ReactElement {
  const { t } = useTranslation();
  const write = useWrite();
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
          run={() => write("DELETE", path)}
          onClose={() => setDeleting(false)}
        />
      )}
    </>
  );
}
