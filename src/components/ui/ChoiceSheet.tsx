import type { ReactElement } from "react";
import { ChoiceGroup, type Choice } from "./ChoiceGroup";
import { Sheet } from "./Sheet";

export type ChoiceSheetProps<Value> = {
  visible: boolean;
  title: string;
  options: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  onClose: () => void;
};

/** A sheet of radio buttons that closes on the choice. */
export function ChoiceSheet<Value extends string | number>(props: ChoiceSheetProps<Value>): ReactElement {
  const { visible, title, options, value, onChange, onClose } = props;

  function choose(chosen: Value): void {
    onClose();
    onChange(chosen);
  }

  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <ChoiceGroup hideLabel pressToChoose label={title} options={options} value={value} onChange={choose} />
    </Sheet>
  );
}
