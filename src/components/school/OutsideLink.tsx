import { Link, type ExternalPathString } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Text } from "@/components/ui";
import { theme } from "@/theme";

export type OutsideLinkProps = { href: string; label: string };

/** A link to an address that the server has checked, on a line of its own and tall enough for a thumb. */
export function OutsideLink({ href, label }: OutsideLinkProps): ReactElement | null {
  if (!href) return null;
  return (
    <Link href={href as ExternalPathString} target="_blank" rel="noopener noreferrer" style={styles.target}>
      <Text variant="detail" ink="success" style={styles.words}>
        {label}
      </Text>
    </Link>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: "flex-start", minHeight: theme.sizes.target, paddingVertical: theme.spacing.md },
  words: { textDecorationLine: "underline" },
});
