import { createContext, useImperativeHandle, useRef, useState, type ReactElement, type Ref } from "react";
import { Platform, ScrollView, type ScrollViewProps, type View } from "react-native";
import { theme } from "@/theme";

export type FormScrolling = {
  /** A text area reports its box when it gets the focus, and null when it loses it. */
  keepInView(box: View | null): void;
  scrollToTop(): void;
};

export const FormScrollContext = createContext<FormScrolling | undefined>(undefined);

export type FormScrollViewProps = ScrollViewProps & { ref?: Ref<ScrollView> };

/**
 * Keeps the text area that is being typed in clear of the keyboard. Android and browsers do that by themselves, and iOS
 * only for single lines. It is focusable, so that a page of plain text can be scrolled by keyboard.
 */
export function FormScrollView({ ref, children, ...props }: FormScrollViewProps): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const offset = useRef(0);
  const area = useRef<View>(null);
  useImperativeHandle(ref, () => scroll.current as ScrollView, []);

  function reveal(): void {
    area.current?.measureInWindow((_x, top, _width, height) =>
      scroll.current?.getNativeScrollRef()?.measureInWindow((_viewX, viewTop, _viewWidth, viewHeight) => {
        const hidden = top + height + theme.spacing.sm - (viewTop + viewHeight);
        if (hidden > 0) scroll.current?.scrollTo({ y: offset.current + hidden, animated: false });
      }),
    );
  }

  const [scrolling] = useState<FormScrolling>(() => ({
    keepInView(box) {
      area.current = box;
      if (Platform.OS === "ios") reveal();
    },
    scrollToTop: () => scroll.current?.scrollTo({ y: 0, animated: false }),
  }));

  // The keyboard shrinks the view, and typing grows the area.
  const following: ScrollViewProps = {
    onLayout: reveal,
    onContentSizeChange: reveal,
    onScroll: ({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y),
  };

  return (
    <ScrollView
      ref={scroll}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      {...(Platform.OS === "ios" && following)}
      {...props}
    >
      <FormScrollContext value={scrolling}>{children}</FormScrollContext>
    </ScrollView>
  );
}
