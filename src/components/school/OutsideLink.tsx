import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Text, TextLink } from "@/components/ui";
import { theme } from "@/theme";

export type OutsideLinkProps = { href: string; label: string };

/** A link on a line of its own. Without an address there is none. */
export function OutsideLink({ href, label }: OutsideLinkProps): ReactElement | null {
  if (!href) return null;
  return (
    <Text variant="detail" style={styles.line}>
      <TextLink href={href}>{label}</TextLink>
    </Text>
  );
}

const styles = StyleSheet.create({ line: { paddingVertical: theme.spacing.md } });
