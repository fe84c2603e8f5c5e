/**
 * iOS presents one Modal from a screen, and drops another without an error: RCTModalHostViewComponentView marks itself
 * as presented whatever UIKit answers. This notes each Modal that is shown beside another, or in the place of one.
 */
export function watchModals() {
  const { prototype } = jest.requireActual("react-native").Modal;
  const presented = new Set();
  const faults = [];
  let dismissing = false;

  function follow(modal, visible) {
    if (visible && !presented.has(modal)) {
      if (presented.size > 0) faults.push("A Modal was presented over another.");
      if (dismissing) faults.push("A Modal was presented while another was being dismissed.");
      presented.add(modal);
    } else if (!visible && presented.delete(modal)) {
      dismissing = true;
      queueMicrotask(() => (dismissing = false));
    }
  }
  prototype.componentDidMount = prototype.componentDidUpdate = function () {
    follow(this, this.props.visible !== false);
  };
  prototype.componentWillUnmount = function () {
    follow(this, false);
  };
  return { presented, faults };
}

/** Jest lays nothing out. This gives every scroll view one frame and every other view another, and scrolls the latter. */
export function layOut({ viewport, field }) {
  const { ScrollView, View } = jest.requireActual("react-native");
  const layout = { viewport, field, scrolled: 0 };
  View.prototype.measureInWindow = (report) => report(0, field.top - layout.scrolled, 375, field.height);
  ScrollView.prototype.getNativeScrollRef = () => ({
    measureInWindow: (report) => report(0, viewport.top, 375, viewport.height),
  });
  ScrollView.prototype.scrollTo = function ({ y }) {
    layout.scrolled = y;
    this.props.onScroll?.({ nativeEvent: { contentOffset: { y } } });
  };
  return layout;
}
