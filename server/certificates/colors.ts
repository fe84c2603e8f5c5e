/** The app's colours, for the PDF and the public page. */
export const color = {
  forest: "#163300",
  lime: "#9FE870",
  white: "#FFFFFF",
  card: "#F3F3F3",
  ink: "#0E0F0C",
  quiet: "#454745",
  danger: "#A72027",
};
