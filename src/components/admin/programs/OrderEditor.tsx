import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import type Animated from "react-native-reanimated";
import { useAnimatedRef } from "react-native-reanimated";
import { AlertPill, DiscardSheet, Screen, Section } from "@/components/ui";
import type { Module, Package } from "@/domain/schemas/catalog";
import { useWrite } from "@/hooks/admin/useWrite";
import { useLeaveGuard } from "@/hooks/forms/useLeaveGuard";
import { useErrorText } from "@/hooks/useErrorText";
import { Gradually } from "../shared/Gradually";
import { SaveButton } from "../shared/SaveButton";
import { OrderList } from "./OrderList";

/** Every draggable row is measured and animated, so a very large program gets plain rows. */
const MAX_DRAGGABLE_ROWS = 80;

export type OrderEditorProps = { authored: Package };

/** Import this lazily: it brings the gesture and animation libraries with it. */
export function OrderEditor({ authored: { program, modules, lessons } }: OrderEditorProps): ReactElement {
  const { t } = useTranslation();
  const write = useWrite();
  const errorText = useErrorText();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  // The new orders, by the id of the program or module that each belongs to.
  const [orders, setOrders] = useState<Record<string, string[]>>({});
  const [lastMove, setLastMove] = useState<string>();
  const guard = useLeaveGuard(lastMove !== undefined);

  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      for (const [id, order] of Object.entries(orders)) {
        if (id === program.id) await write("PATCH", `/admin/programs/${id}`, { moduleOrder: order });
        else await write("PATCH", `/admin/modules/${id}`, { lessonOrder: order });
      }
      guard.release();
      router.dismissTo(`/manage/program/${program.id}`);
    },
  });

  const titles = new Map([...modules, ...lessons].map(({ id, title }) => [id, title]));
  const draggable = titles.size <= MAX_DRAGGABLE_ROWS;
  const titleOf = (id: string): string => titles.get(id) ?? "";

  function section(ownerId: string, heading: string, stored: Module["lessonOrder"]): ReactElement | null {
    if (stored.length < 2) return null;
    function change(ids: string[], movedId: string): void {
      setOrders((earlier) => ({ ...earlier, [ownerId]: ids }));
      setLastMove(t("admin.order.moved", { title: titleOf(movedId), place: ids.indexOf(movedId) + 1, of: ids.length }));
    }
    return (
      <Section key={ownerId} title={heading} count={stored.length}>
        <OrderList
          ids={orders[ownerId] ?? stored}
          titleOf={titleOf}
          draggable={draggable}
          scrollRef={scrollRef}
          onChange={change}
        />
      </Section>
    );
  }

  const footer = (
    <>
      {!error && <AlertPill message={lastMove ?? t(draggable ? "admin.order.hint" : "admin.order.arrowsHint")} />}
      <SaveButton submit={mutate} busy={isPending} error={error ? errorText(error) : undefined} />
    </>
  );

  return (
    <GestureHandlerRootView>
      <Screen
        narrow
        title={t("admin.order.title")}
        back={`/manage/program/${program.id}`}
        scrollRef={scrollRef}
        footer={footer}
      >
        {section(program.id, t("admin.modules.title"), program.moduleOrder)}
        <Gradually of="groups">
          {modules.map((module) => section(module.id, module.title, module.lessonOrder))}
        </Gradually>
        <DiscardSheet {...guard.question} />
      </Screen>
    </GestureHandlerRootView>
  );
}
