import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceGroup, QueryView } from "@/components/ui";
import { useAreaOptions, useAreas } from "@/hooks/catalog/useAreas";

export type AreasFieldProps = { value: string[]; onChange: (areaIds: string[]) => void; hint: string; error?: string };

export function AreasField(props: AreasFieldProps): ReactElement {
  const { t } = useTranslation();
  const optionsOf = useAreaOptions(props.value);
  return (
    <QueryView query={useAreas()}>
      {(areas) => <ChoiceGroup multiple label={t("admin.areas.title")} options={optionsOf(areas)} {...props} />}
    </QueryView>
  );
}
