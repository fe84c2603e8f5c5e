import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, Sheet } from "@/components/ui";
import type { SpaceCheck } from "@/hooks/downloads/useSpaceCheck";
import { ShortageSheet } from "./ShortageSheet";

export type SpaceCheckSheetsProps = { check: SpaceCheck };

function ErrorSheet({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const [visible, setVisible] = useState(true);
  return (
    <Sheet visible={visible} title={t("downloads.title")} onClose={() => setVisible(false)}>
      <AlertPill tone="danger" message={message} />
    </Sheet>
  );
}

/** What a small control has no room to say beside itself: the warning of low space, and a command that failed. */
export function SpaceCheckSheets({ check: { shortage, error, dismiss } }: SpaceCheckSheetsProps): ReactElement {
  return (
    <>
      {shortage && <ShortageSheet shortage={shortage} onClose={dismiss} />}
      {!!error && <ErrorSheet message={error} />}
    </>
  );
}
