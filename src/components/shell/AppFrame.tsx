import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLanguages } from "@/hooks/useLanguage";
import { useFontsReady } from "@/platform/fonts";
import { theme } from "@/theme";
import { Banner } from "./Banner";

export type AppFrameProps = { children: ReactNode };

export function AppFrame({ children }: AppFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { shown } = useLanguages();
  const ready = useFontsReady() && shown !== undefined;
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
