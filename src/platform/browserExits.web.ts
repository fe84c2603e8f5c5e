/** The last one answers for all: it is the form on top. */
const holders: ((event: PopStateEvent) => void)[] = [];

/** Call before the router mounts. It obeys Back and Forward without asking, and listeners run in the order added. */
export function watchBrowserExits(): void {
  window.addEventListener("popstate", (event) => holders.at(-1)?.(event));
}

/** Reloading or closing gets the browser's own question, unless `quietly`, and Back or Forward gets `ask`. */
export function holdBrowserExits(ask: (leave: () => void) => void, quietly = false): () => void {
  const entry = { state: history.state as unknown, address: location.href };
  const warn = (event: BeforeUnloadEvent): void => event.preventDefault();

  function undoTravel(event: PopStateEvent): void {
    event.stopImmediatePropagation();
    // Travel cannot be cancelled, so this screen is put back on top of where the user was going.
    history.pushState(entry.state, "", entry.address);
    ask(() => {
      letGo();
      history.back();
    });
  }

  function letGo(): void {
    window.removeEventListener("beforeunload", warn);
    if (holders.includes(undoTravel)) holders.splice(holders.indexOf(undoTravel), 1);
  }

  if (!quietly) window.addEventListener("beforeunload", warn);
  holders.push(undoTravel);
  return letGo;
}
