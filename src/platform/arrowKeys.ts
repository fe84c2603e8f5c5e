/** Props for a radio group or a tab list. A phone moves the focus with a keyboard's arrows by itself. */
export function arrowKeys(_options: { choose: boolean }): object {
  return {};
}

/** Props for one of its members. */
export function tabStop(_isStop: boolean): object {
  return {};
}
