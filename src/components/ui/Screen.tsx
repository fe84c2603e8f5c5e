import type { Href } from "expo-router";
import { use, useEffect, type ReactElement, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View, type ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useScreenFocus } from "@/hooks/layout/useFocus";
import { useWide } from "@/hooks/layout/useWide";
import { useSchoolName } from "@/hooks/useSchool";
import { setDocumentTitle } from "@/platform/documentTitle";
import { ModalHost } from "@/platform/modal";
import { theme } from "@/theme";
import { BackBar } from "./BackBar";
import { FormScrollView } from "./FormScrollView";
import { KeyboardFrame } from "./KeyboardFrame";
import { PageTitle } from "./PageTitle";
import { PlaceContext } from "./place";

export type ScreenProps = {
  title: string;
  /** The faint line over a large title. */
  overline?: string;
  /** Shows the back bar. An address is where it leads when there is no history, as after a reload. */
  back?: Href | (() => void);
  /** With `back`: the title stands below the bar, where a long one has room. */
  titleBelow?: boolean;
  actions?: ReactNode;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  /** "list" leaves the scrolling to a `PagedList` or another child that fills the screen. */
  body?: "scroll" | "list";
  /** Keeps to a reading width on tablets. For forms and single columns. */
  narrow?: boolean;
  /** On a tablet, a short page stands in the middle. */
  centered?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
};

/** The frame of every screen. The root layout keeps clear of the status bar, and the tab bar of the home bar. */
export function Screen(props: ScreenProps): ReactElement {
  const { title, overline, back, titleBelow, actions, footer, body = "scroll", narrow, scrollRef, children } = props;
  const { t } = useTranslation();
  const wide = useWide();
  const insets = useSafeAreaInsets();
  const { inFront, goBack } = use(PlaceContext);
  const { screenRef, headingRef } = useScreenFocus(inFront);
  const school = useSchoolName();
  const documentTitle = t("common.documentTitle", { title, school });
  useEffect(() => {
    if (inFront) setDocumentTitle(documentTitle);
  }, [inFront, documentTitle]);

  const width = [styles.column, { maxWidth: narrow ? theme.sizes.narrowPage : theme.sizes.widePage }];
  const edges = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: back || footer ? insets.bottom : 0,
  };
  // A browser would otherwise let the keyboard reach the tabs that lie behind the current one.
  const covered = !inFront && Platform.OS === "web";
  // Named, because a simulation's own page may have a main landmark too.
  const landmark = Platform.OS === "web" ? school : undefined;
  const content = [width, styles.content, !back && styles.belowStatusBar];
  const heading = (!back || titleBelow) && (
    <PageTitle headingRef={headingRef} title={title} overline={overline} modest={!!back} actions={!back && actions} />
  );

  return (
    <View ref={screenRef} role="main" aria-label={landmark} style={[styles.screen, edges, covered && styles.covered]}>
      <ModalHost inFront={inFront}>
        <KeyboardFrame>
          {!!back && (
            <View style={width}>
              <BackBar
                headingRef={headingRef}
                title={titleBelow ? undefined : title}
                actions={actions}
                onBack={() => (typeof back === "function" ? back() : goBack(back))}
              />
            </View>
          )}
          {body === "scroll" ? (
            <FormScrollView
              ref={scrollRef}
              style={styles.scroller}
              contentContainerStyle={[content, styles.scrolled, wide && props.centered && styles.centered]}
            >
              {heading}
              {children}
            </FormScrollView>
          ) : (
            <View style={[content, styles.fill]}>
              {heading}
              {children}
            </View>
          )}
          {!!footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
        </KeyboardFrame>
      </ModalHost>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: theme.colors.page },
  covered: { display: "none" },
  column: { width: "100%", alignSelf: "center" },
  content: { paddingHorizontal: theme.spacing.lg, paddingTop: theme.spacing.xs, gap: theme.spacing.lg },
  belowStatusBar: { paddingTop: theme.spacing.lg },
  scroller: { outlineOffset: -theme.sizes.focusLine },
  scrolled: { flexGrow: 1, paddingBottom: theme.spacing.xl },
  centered: { justifyContent: "center" },
  fill: { flex: 1 },
  footer: {
    maxWidth: theme.sizes.narrowPage,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
    gap: theme.spacing.sm,
  },
});
