import { DOUBLE_TAP } from "@/domain/doubleTap";

/** For Enter on a tab, a radio or a switch, react-native-web passes the browser's own event, without `nativeEvent`. */
type Press = { nativeEvent?: { pageX?: number; pageY?: number; detail?: number } };

/**
 * Covers the tapped spot for a moment, so that the second tap of a double tap reaches nothing. Keyboards and screen
 * readers do not go by position, and browser automation sees the cover and waits.
 */
export function acceptTap({ nativeEvent }: Press): boolean {
  const { pageX, pageY, detail } = nativeEvent ?? {};
  // A click that a key caused counts no presses.
  if (pageX === undefined || pageY === undefined || detail === 0) return true;
  const { reach, withinMs } = DOUBLE_TAP;
  const cover = document.createElement("div");
  cover.ariaHidden = "true";
  Object.assign(cover.style, {
    position: "fixed",
    zIndex: "10000",
    left: `${pageX - scrollX - reach}px`,
    top: `${pageY - scrollY - reach}px`,
    width: `${2 * reach}px`,
    height: `${2 * reach}px`,
  });
  // The focus stays where it is, and a finger that outstays the cover causes no click.
  for (const name of ["mousedown", "touchstart"]) cover.addEventListener(name, (event) => event.preventDefault());
  cover.addEventListener("wheel", () => cover.remove(), { passive: true });
  document.body.append(cover);
  // Unlike a timer, an animation starts when the first tap's result is drawn.
  cover.animate(null, withinMs).onfinish = () => cover.remove();
  return true;
}
