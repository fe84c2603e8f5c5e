/** react-native-web draws a `Text` with these as an anchor. */
export function outsideLink(href: string): object {
  return { href, hrefAttrs: { target: "_blank", rel: "noopener noreferrer" } };
}
