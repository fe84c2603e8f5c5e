import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "./Button";

export const LEVELS = ["Beginner", "Intermediate", "Advanced"].map((label) => ({ label, value: label.toLowerCase() }));

export type OpenerProps = { children: (state: { visible: boolean; onClose: () => void }) => ReactNode };

/** Lets a story open and close its sheet. One that stayed open would cover Storybook itself. */
export function Opener({ children }: OpenerProps): ReactElement {
  const { t } = useTranslation();
  const [visible, setVisible] = useState(false);
  return (
    <>
      <Button label={t("common.open")} onPress={() => setVisible(true)} />
      {children({ visible, onClose: () => setVisible(false) })}
    </>
  );
}
