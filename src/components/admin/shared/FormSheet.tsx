import { useState, type ReactElement, type ReactNode } from "react";
import { DiscardSheet, Sheet } from "@/components/ui";
import { SaveButton, type SaveButtonProps } from "./SaveButton";

export type FormSheetProps = SaveButtonProps & {
  title: string;
  unsaved: boolean;
  onClose: () => void;
  children: ReactNode;
};

/** A short form in a sheet, shown for as long as it is mounted. Closing it over unsaved text asks first. */
export function FormSheet({ title, unsaved, onClose, children, ...saving }: FormSheetProps): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <Sheet
      visible
      title={title}
      onClose={unsaved ? () => setAsking(true) : onClose}
      footer={<SaveButton {...saving} />}
    >
      {children}
      <DiscardSheet visible={asking} onDiscard={onClose} onKeep={() => setAsking(false)} />
    </Sheet>
  );
}
