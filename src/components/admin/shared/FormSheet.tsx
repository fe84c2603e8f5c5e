import type { ReactElement, ReactNode } from "react";
import { DiscardSheet, Sheet } from "@/components/ui";
import type { EditorState } from "@/hooks/admin/useEditor";
import { useCloseGuard } from "@/hooks/forms/useCloseGuard";
import { EditorNotices } from "./EditorNotices";
import { SaveButton } from "./SaveButton";

export type FormSheetProps = {
  title: string;
  editor: EditorState;
  saveLabel?: string;
  onClose: () => void;
  children: ReactNode;
};

/** A short form in a sheet, shown for as long as it is mounted. Closing it over unsaved text asks first. */
export function FormSheet({ title, editor, saveLabel, onClose, children }: FormSheetProps): ReactElement {
  const guard = useCloseGuard(editor.unsaved, () => {
    editor.draft.forget();
    onClose();
  });
  return (
    <Sheet visible title={title} onClose={guard.close} footer={<SaveButton {...editor.saving} label={saveLabel} />}>
      <EditorNotices editor={editor} />
      {children}
      <DiscardSheet {...guard.question} />
    </Sheet>
  );
}
