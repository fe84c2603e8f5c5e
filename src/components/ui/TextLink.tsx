import type { ReactElement, ReactNode } from "react";
import { StyleSheet, Text as NativeText } from "react-native";
import { isSafeLink } from "@/domain/links";
import { outsideLink } from "@/platform/outsideLink";
import { usePalette } from "./surface";

export type TextLinkProps = { href: string; children: ReactNode };

/** A link inside a `Text` that opens outside the app. With an unsafe address it is only its words. */
export function TextLink({ href, children }: TextLinkProps): ReactElement {
  const color = usePalette().inks.success;
  if (!isSafeLink(href)) return <>{children}</>;
  return (
    <NativeText {...outsideLink(href)} style={[styles.link, { color }]}>
      {children}
    </NativeText>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: "underline" } });
