import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui";

export type DeleteButtonProps = { title: string; onPress: () => void };

export function DeleteButton({ title, onPress }: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  return <Button iconOnly icon="delete-outline" label={t("admin.deleteNamed", { title })} onPress={onPress} />;
}
