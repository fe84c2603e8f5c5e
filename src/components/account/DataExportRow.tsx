import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, ListRow } from "@/components/ui";
import { useDataExport } from "@/hooks/account/useDataExport";
import { useErrorText } from "@/hooks/useErrorText";

export function DataExportRow(): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { mutate, isPending, error } = useDataExport();
  return (
    <>
      <ListRow
        icon="file-download"
        title={t("account.data.download")}
        detail={t(isPending ? "account.data.preparing" : "account.data.hint")}
        onPress={() => isPending || mutate("share")}
      />
      {error && <AlertPill tone="danger" message={errorText(error)} />}
    </>
  );
}
