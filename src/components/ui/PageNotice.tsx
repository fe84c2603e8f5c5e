import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { theme } from "@/theme";
import { EmptyState, type EmptyStateProps } from "./EmptyState";

export type PageNoticeProps = Omit<EmptyStateProps, "heading">;

/** A whole page that says why no screen can be shown. Unlike `Screen`, it needs no navigator. */
export function PageNotice(props: PageNoticeProps): ReactElement {
  return (
    <ScrollView role="main" tabIndex={0} contentContainerStyle={styles.page}>
      <EmptyState heading={1} {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1, justifyContent: "center", padding: theme.spacing.lg } });
