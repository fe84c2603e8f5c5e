import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { ConfirmSheet, type ConfirmSheetProps } from "@/components/ui";
import { useErrorText } from "@/hooks/useErrorText";

export type ActionSheetProps = Omit<ConfirmSheetProps, "visible" | "busy" | "error" | "onConfirm"> & {
  run: () => Promise<unknown>;
};

/** Asks before a change, then closes if it succeeds and says why if not. */
export function ActionSheet({ run, ...sheet }: ActionSheetProps): ReactElement {
  const errorText = useErrorText();
  const { mutate, isPending, error } = useMutation({ mutationFn: run, onSuccess: sheet.onClose });
  return (
    <ConfirmSheet visible busy={isPending} error={error ? errorText(error) : undefined} onConfirm={mutate} {...sheet} />
  );
}
