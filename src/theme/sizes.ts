export const sizes = {
  /** The least height and width of anything that can be tapped. */
  target: 44,
  control: 48,
  row: 68,
  line: 1,
  focusLine: 2,
  /** A phone's text size setting enlarges no text past this, so that a title's words stay whole. */
  largestText: 48,
  /** From this window width, screens use two columns. */
  wideFrom: 768,
  /** From this window width, the tabs stand at the side and administrators' lists are tables. */
  deskFrom: 1024,
  narrowPage: 640,
  widePage: 1120,
} as const;
