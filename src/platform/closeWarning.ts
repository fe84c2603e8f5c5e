/** A phone gives an app no say in being closed. Returns the function that ends the warning. */
export function warnBeforeClosing(): () => void {
  return () => undefined;
}
