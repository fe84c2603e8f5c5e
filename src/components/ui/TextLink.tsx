import { Link, type ExternalPathString } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { isSafeLink } from "@/domain/links";
import { usePalette } from "./surface";

export type TextLinkProps = { href: string; children: ReactNode };

/** A link inside a `Text` that opens outside the app. With an unsafe address it is only its words. */
export function TextLink({ href, children }: TextLinkProps): ReactElement {
  const color = usePalette().inks.success;
  if (!isSafeLink(href)) return <>{children}</>;
  // The router knows only lower-case schemes.
  const address = href.replace(/^\w+/, (scheme) => scheme.toLowerCase()) as ExternalPathString;
  return (
    <Link href={address} target="_blank" rel="noopener noreferrer" style={[styles.link, { color }]}>
      {children}
    </Link>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: "underline" } });
