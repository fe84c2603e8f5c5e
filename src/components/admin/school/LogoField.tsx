import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SchoolLogo } from "@/components/school/SchoolLogo";
import { Button, Card, Field, Row } from "@/components/ui";
import { limits } from "@/domain/limits";
import { useSchoolActions } from "@/hooks/admin/useSchoolActions";
import { useUpload } from "@/hooks/uploads/useUpload";
import { useErrorText } from "@/hooks/useErrorText";
import { pickDocument } from "@/platform/documentPicker";
import { ActionSheet } from "../shared/ActionSheet";

const PICTURES = ["image/png", "image/jpeg", "image/webp", "image/gif"];

export type LogoFieldProps = { logo?: string };

export function LogoField({ logo }: LogoFieldProps): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { setLogo } = useSchoolActions();
  const [removing, setRemoving] = useState(false);
  const upload = useUpload({
    purpose: "lesson",
    field: "attachment",
    maxBytes: limits.logoBytes,
    refused: (name, { code }) =>
      ["unsupported_file", "zipped_file"].includes(code) ? t("school.logo.noPicture", { name }) : undefined,
  });
  const saving = useMutation({ mutationFn: setLogo });

  async function choose(): Promise<void> {
    saving.reset();
    const file = await upload.pickAndSend(() => pickDocument(PICTURES));
    if (file) saving.mutate(file.path);
  }

  const error = upload.error ?? (saving.error ? errorText(saving.error) : undefined);
  return (
    <Field label={t("school.logo.title")} hint={t("school.logo.hint")} error={error}>
      <Card>
        {!!logo && <SchoolLogo logo={logo} label={t("school.logo.current")} />}
        <Row wrap>
          <Button
            compact
            variant="quiet"
            icon="upload"
            label={t(logo ? "school.logo.replace" : "school.logo.add")}
            busy={!!upload.sending || saving.isPending}
            onPress={() => void choose()}
          />
          {!!logo && (
            <Button compact variant="quietDanger" label={t("school.logo.remove")} onPress={() => setRemoving(true)} />
          )}
        </Row>
      </Card>
      {removing && (
        <ActionSheet
          destructive
          title={t("school.logo.removeQuestion")}
          message={t("school.logo.removeEffect")}
          confirmLabel={t("school.logo.remove")}
          run={() => setLogo(null)}
          onClose={() => setRemoving(false)}
        />
      )}
    </Field>
  );
}
