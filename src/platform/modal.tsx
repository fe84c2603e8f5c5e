import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from "react";
import { Modal, StyleSheet, View } from "react-native";
import { observable, type Settable } from "@/offline/observable";

export type ModalLayerProps = { label: string; fade: boolean; onRequestClose: () => void; children: ReactNode };
export type ModalHostProps = { inFront: boolean; children: ReactNode };

/** By id, the lowest first. */
type Layers = Settable<ReadonlyMap<string, ModalLayerProps>>;

const LayersContext = createContext<Layers | undefined>(undefined);

/**
 * Draws every `ModalLayer` below it in one native Modal. iOS presents one at a time: a second is dropped without an
 * error, and closing two together leaves the outer one over the screen, taking every touch.
 */
export function ModalHost({ inFront, children }: ModalHostProps): ReactElement {
  const [layers] = useState<Layers>(() => observable(new Map()));
  return (
    <LayersContext value={layers}>
      {children}
      <NativeModal layers={layers} inFront={inFront} />
    </LayersContext>
  );
}

function NativeModal({ layers, inFront }: { layers: Layers; inFront: boolean }): ReactElement {
  const open = [...useSyncExternalStore(layers.subscribe, layers.get)];
  const top = inFront ? open.at(-1)?.[1] : undefined;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      visible={top !== undefined}
      // It closes without a fade, during which iOS would refuse to open it again.
      animationType={top?.fade ? "fade" : "none"}
      onRequestClose={top?.onRequestClose}
    >
      {open.map(([id, layer]) => (
        <View key={id} aria-hidden={layer !== top} style={StyleSheet.absoluteFill}>
          {layer.children}
        </View>
      ))}
    </Modal>
  );
}

/** Covers the window for as long as it is mounted. Its children see the contexts of its host, not its own. */
export function ModalLayer(layer: ModalLayerProps): ReactElement {
  const layers = use(LayersContext);
  if (layers) return <HostedLayer layers={layers} layer={layer} />;
  return (
    <ModalHost inFront>
      <ModalLayer {...layer} />
    </ModalHost>
  );
}

function HostedLayer({ layers, layer }: { layers: Layers; layer: ModalLayerProps }): null {
  const id = useId();
  useLayoutEffect(() => layers.set(new Map(layers.get()).set(id, layer)), [layers, id, layer]);
  useLayoutEffect(() => () => layers.set(new Map([...layers.get()].filter(([other]) => other !== id))), [layers, id]);
  return null;
}
