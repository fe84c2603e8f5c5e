import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from "react";
import { Modal } from "react-native";
import type { ModalHostProps, ModalLayerProps } from "./modal";

/** Tells the layer beneath that another lies over it, which hides it from screen readers. */
const CoverContext = createContext<(covered: boolean) => void>(() => undefined);

/** A browser stacks any number of dialogs. */
export function ModalHost({ children }: ModalHostProps): ReactNode {
  return children;
}

export function ModalLayer({ label, fade, onRequestClose, children }: ModalLayerProps): ReactElement {
  const [covered, setCovered] = useState(false);
  const cover = use(CoverContext);
  useEffect(() => {
    cover(true);
    return () => cover(false);
  }, [cover]);

  return (
    <Modal
      transparent
      aria-label={label}
      aria-hidden={covered}
      animationType={fade ? "fade" : "none"}
      onRequestClose={onRequestClose}
    >
      <CoverContext value={setCovered}>{children}</CoverContext>
    </Modal>
  );
}
