import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, Button } from "@/components/ui";
import { useSession } from "@/hooks/useSession";
import { reportAs } from "@/offline/reportError";
import type { RefusedItem } from "@/offline/sync";

const SHOWN_AT_A_TIME = 5;

export type RefusedItemsProps = { items: RefusedItem[] };

export function RefusedItems({ items }: RefusedItemsProps): ReactElement {
  const { t } = useTranslation();
  const { sync } = useSession();
  const [shown, setShown] = useState(SHOWN_AT_A_TIME);
  // A failed write leaves the item in this list, and the card above says why.
  const sendAgain = (item: RefusedItem): void =>
    void sync.sendAgain(item).then(sync.syncNow, reportAs("queueing a refused item"));
  const dismiss = (item: RefusedItem): void => void sync.dismiss(item).catch(reportAs("dismissing a refusal"));

  return (
    <>
      {items.slice(0, shown).map((item) => {
        const name = t(`sync.refused.${item.kind}`, { lesson: item.lessonTitle ?? t("sync.refused.unlistedLesson") });
        return (
          <AlertPill key={item.kind + item.id} tone="warning" message={name} detail={t(`sync.reasons.${item.code}`)}>
            <Button
              compact
              variant="quiet"
              label={t("sync.sendAgain")}
              aria-label={t("common.labelled", { label: t("sync.sendAgain"), value: name })}
              onPress={() => sendAgain(item)}
            />
            <Button
              compact
              variant="quiet"
              label={t("sync.dismiss")}
              aria-label={t("common.labelled", { label: t("sync.dismiss"), value: name })}
              onPress={() => dismiss(item)}
            />
          </AlertPill>
        );
      })}
      {items.length > shown && (
        <Button
          variant="plain"
          label={t("sync.showMore", { count: items.length - shown })}
          onPress={() => setShown(shown + SHOWN_AT_A_TIME)}
        />
      )}
    </>
  );
}
