import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { Asset } from "expo-asset";
import { useEffect, useSyncExternalStore, type ReactElement } from "react";
import { Text } from "react-native";
import { reconnections } from "@/offline/connection";
import { observable } from "@/offline/observable";
import { reportError } from "@/offline/reportError";

type IconGlyphProps = { name: keyof typeof MaterialIcons.glyphMap; size: number; color: string };

const FAMILY = "material";
const loaded = observable(false);
let asked = false;

function loadFont(): void {
  if (asked) return;
  asked = true;
  new FontFace(FAMILY, `url("${Asset.fromModule(MaterialIcons.font[FAMILY] as string).uri}")`).load().then(
    (face) => {
      document.fonts.add(face);
      loaded.set(true);
    },
    (error: unknown) => {
      asked = false;
      reportError(error, "loading the icons");
    },
  );
}

/** The library's own component leaves a failed font uncaught, and never asks for it again. */
export function IconGlyph({ name, size, color }: IconGlyphProps): ReactElement | null {
  const reconnected = useSyncExternalStore(reconnections.subscribe, reconnections.get);
  useEffect(loadFont, [reconnected]);
  if (!useSyncExternalStore(loaded.subscribe, loaded.get)) return null;
  return (
    <Text selectable={false} style={{ fontFamily: FAMILY, fontSize: size, color }}>
      {String.fromCodePoint(Number(MaterialIcons.glyphMap[name]))}
    </Text>
  );
}
