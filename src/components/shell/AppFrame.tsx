import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { theme } from "@/theme";
import { fontFiles } from "@/theme/fontFiles";
import { Banner } from "./Banner";

export type AppFrameProps = { children: ReactNode };

export function AppFrame({ children }: AppFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  // A browser swaps the font in when it arrives. A phone keeps the one that text was first drawn in.
  const ready = Platform.OS === "web" || fontsLoaded || fontError !== null;
  return (
    <View style={[styles.frame, { paddingTop: insets.top }]}>
      <StatusBar style="dark" />
      {ready && <Banner />}
      {ready && children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: theme.colors.page },
});
