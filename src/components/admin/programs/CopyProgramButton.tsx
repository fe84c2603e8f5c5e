import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui";
import { limits } from "@/domain/limits";
import type { Program } from "@/domain/schemas/catalog";
import { useAdminActions } from "@/hooks/admin/useAdminActions";
import { random } from "@/platform/crypto";
import { ActionSheet } from "../shared/ActionSheet";

export type CopyProgramButtonProps = { program: Program };

export function CopyProgramButton({ program }: CopyProgramButtonProps): ReactElement {
  const { t } = useTranslation();
  const { copyProgram } = useAdminActions();
  const [asking, setAsking] = useState(false);
  // It stays the same until a copy is known to be made, so that a lost reply never makes a second.
  const [editId, setEditId] = useState(random.uuid);

  async function copy(): Promise<void> {
    const marked = t("admin.copy.title", { title: program.title });
    const title = marked.length > limits.titleChars ? program.title : marked;
    const { id } = await copyProgram(program.id, { editId, title });
    setEditId(random.uuid());
    router.push(`/manage/program/${id}`);
  }

  return (
    <>
      <Button compact variant="quiet" label={t("admin.copy.action")} onPress={() => setAsking(true)} />
      {asking && (
        <ActionSheet
          title={t("admin.copy.question")}
          message={t("admin.copy.effect")}
          confirmLabel={t("admin.copy.confirm")}
          run={copy}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
