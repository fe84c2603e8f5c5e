import type { ReactElement } from "react";
import { Image, StyleSheet, View } from "react-native";
import { theme } from "@/theme";

export const LOGO_HEIGHT = 64;
const WIDTH = 160;

/** Without a label it is decorative. */
export type SchoolLogoProps = { logo: string; label?: string };

export function SchoolLogo({ logo, label }: SchoolLogoProps): ReactElement {
  return (
    <View
      testID="logo"
      style={styles.tile}
      {...(label ? { role: "img", "aria-label": label } : { "aria-hidden": true })}
    >
      <Image aria-hidden source={{ uri: logo }} resizeMode="contain" style={styles.picture} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: WIDTH,
    height: LOGO_HEIGHT,
    padding: theme.spacing.sm,
    borderRadius: theme.radius.field,
    backgroundColor: theme.colors.page,
  },
  picture: { flex: 1 },
});
