import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { mergeLists } from "@/domain/mergeEdits";
import type { AuthoredProgram } from "@/domain/schemas/authoring";
import { random } from "@/platform/crypto";
import { useErrorText } from "../useErrorText";
import { useAdminActions } from "./useAdminActions";
import { isEditConflict } from "./useEditor";
import type { Saving } from "./useSaving";

/** `ownerId` is the program for its modules, and a module for its lessons. */
export type OrderEditing = {
  orderOf(ownerId: string): string[];
  reorder(ownerId: string, ids: string[]): void;
  saving: Saving;
};

/** The moves are laid over the program as it was last read, so they outlast what others add, delete or move. */
export function useOrderEditor({ program, modules, orderVersion }: AuthoredProgram, onSaved: () => void): OrderEditing {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { saveOrder } = useAdminActions();
  const [editId] = useState(random.uuid);
  const [moves, setMoves] = useState<Record<string, { from: string[]; to: string[] }>>({});
  const stored = new Map(modules.map(({ id, lessonOrder }) => [id, lessonOrder])).set(program.id, program.moduleOrder);

  function orderOf(ownerId: string): string[] {
    const [move, ids = []] = [moves[ownerId], stored.get(ownerId)];
    return move ? mergeLists(move.from, move.to, ids) : ids;
  }

  const { mutate, isPending, error } = useMutation({
    mutationFn: () =>
      saveOrder(program.id, {
        editId,
        baseVersion: orderVersion,
        moduleOrder: orderOf(program.id),
        lessonOrders: modules
          .filter(({ id }) => id in moves)
          .map(({ id }) => ({ moduleId: id, lessonOrder: orderOf(id) })),
      }),
    onSuccess: onSaved,
  });

  return {
    orderOf,
    reorder: (ownerId, to) =>
      setMoves((earlier) => ({ ...earlier, [ownerId]: { from: stored.get(ownerId) ?? [], to } })),
    saving: {
      submit: () => mutate(),
      busy: isPending,
      error: isEditConflict(error) ? t("admin.conflict.order") : error ? errorText(error) : undefined,
    },
  };
}
