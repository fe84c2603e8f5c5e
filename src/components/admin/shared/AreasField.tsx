import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceGroup, QueryView } from "@/components/ui";
import { useAreas } from "@/hooks/catalog/useAreas";

export type AreasFieldProps = { value: string[]; onChange: (areaIds: string[]) => void; hint: string; error?: string };

export function AreasField(props: AreasFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView query={useAreas()}>
      {(areas) => (
        <ChoiceGroup
          multiple
          label={t("admin.areas.title")}
          options={areas.map(({ id, name }) => ({ value: id, label: name }))}
          {...props}
        />
      )}
    </QueryView>
  );
}
