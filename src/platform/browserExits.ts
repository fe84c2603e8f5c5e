/** A phone's ways back all pass through the router, and it gives an app no say in being closed. */
export function holdBrowserExits(_ask: (leave: () => void) => void, _quietly = false): () => void {
  return () => undefined;
}
