import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Text } from "@/components/ui";
import { outsideLink } from "@/platform/outsideLink";
import { theme } from "@/theme";

export type OutsideLinkProps = { href: string; label: string };

/** A link to an address that the server has checked, on a line of its own and tall enough for a thumb. */
export function OutsideLink({ href, label }: OutsideLinkProps): ReactElement | null {
  if (!href) return null;
  return (
    <Text {...outsideLink(href)} variant="detail" ink="success" style={styles.link}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: "flex-start",
    minHeight: theme.sizes.target,
    paddingVertical: theme.spacing.md,
    textDecorationLine: "underline",
  },
});
