const lastFocused = new WeakMap<HTMLElement, HTMLElement>();

const isDrawn = (element: Element | null | undefined): element is HTMLElement => !!element?.getClientRects().length;

export function focusHeading(heading: HTMLElement): void {
  // It is a place to read on from, not a control: no tab stop and no ring.
  heading.tabIndex = -1;
  heading.style.outline = "none";
  heading.focus({ preventScroll: true });
}

/** Going back returns to the control that led away. Any other arrival starts at the heading. */
export function enterScreen(screen: HTMLElement, heading: HTMLElement): () => void {
  const active = document.activeElement;
  const settled = screen.contains(active) || active?.closest("[aria-modal]");
  const left = active?.role === "tab" ? undefined : lastFocused.get(screen);
  if (!settled) {
    if (isDrawn(left)) left.focus({ preventScroll: true });
    else focusHeading(heading);
  }

  const remember = ({ target }: FocusEvent): void => void lastFocused.set(screen, target as HTMLElement);
  screen.addEventListener("focusin", remember);
  return () => screen.removeEventListener("focusin", remember);
}

/** react-native-web returns the focus too, but not from a sheet with an autofocused field, nor if the opener is gone. */
export function rememberFocus(): () => void {
  const opener = document.activeElement;
  return () =>
    queueMicrotask(() => {
      if (document.activeElement !== document.body) return;
      if (opener !== document.body && isDrawn(opener)) return opener.focus({ preventScroll: true });
      const heading = [...document.querySelectorAll("h1")].find(isDrawn);
      if (heading) focusHeading(heading);
    });
}
