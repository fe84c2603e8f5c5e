import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, DiscardSheet, Screen, Section, type ScreenProps } from "@/components/ui";
import type { AuthoredProgram } from "@/domain/schemas/authoring";
import { useOrderEditor } from "@/hooks/admin/useOrderEditor";
import { useLeaveGuard } from "@/hooks/forms/useLeaveGuard";
import { Gradually } from "../shared/Gradually";
import { SaveButton } from "../shared/SaveButton";
import type { DrawDragList } from "./Dragging";
import { OrderList } from "./OrderList";

/** Every draggable row is measured and animated, so a very large program gets plain rows. */
const MAX_DRAGGABLE_ROWS = 80;

export type OrderEditorProps = {
  authored: AuthoredProgram;
  scrollRef: ScreenProps["scrollRef"];
  drawList: DrawDragList;
};

export function OrderEditor({ authored, scrollRef, drawList }: OrderEditorProps): ReactElement {
  const { t } = useTranslation();
  const { program, modules, lessons } = authored;
  const [lastMove, setLastMove] = useState<string>();
  const guard = useLeaveGuard(lastMove !== undefined);
  const { orderOf, reorder, saving } = useOrderEditor(authored, () => {
    guard.release();
    router.dismissTo(`/manage/program/${program.id}`);
  });

  const titles = new Map([...modules, ...lessons].map(({ id, title }) => [id, title]));
  const draggable = titles.size <= MAX_DRAGGABLE_ROWS;
  const titleOf = (id: string): string => titles.get(id) ?? "";

  function section(ownerId: string, heading: string): ReactElement | null {
    const order = orderOf(ownerId);
    if (order.length < 2) return null;
    function change(ids: string[], movedId: string): void {
      reorder(ownerId, ids);
      setLastMove(t("admin.order.moved", { title: titleOf(movedId), place: ids.indexOf(movedId) + 1, of: ids.length }));
    }
    return (
      <Section key={ownerId} title={heading} count={order.length}>
        <OrderList ids={order} titleOf={titleOf} drawDraggable={draggable ? drawList : undefined} onChange={change} />
      </Section>
    );
  }

  const footer = (
    <>
      {!saving.error && (
        <AlertPill message={lastMove ?? t(draggable ? "admin.order.hint" : "admin.order.arrowsHint")} />
      )}
      <SaveButton {...saving} />
    </>
  );

  return (
    <Screen
      narrow
      title={t("admin.order.title")}
      back={`/manage/program/${program.id}`}
      scrollRef={scrollRef}
      footer={footer}
    >
      {section(program.id, t("admin.modules.title"))}
      <Gradually of="groups">{modules.map((module) => section(module.id, module.title))}</Gradually>
      <DiscardSheet {...guard.question} />
    </Screen>
  );
}
