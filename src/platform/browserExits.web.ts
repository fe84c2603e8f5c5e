let onTravel: ((event: PopStateEvent) => void) | undefined;

/** Call before the router mounts. It obeys Back and Forward without asking, and listeners run in the order added. */
export function watchBrowserExits(): void {
  window.addEventListener("popstate", (event) => onTravel?.(event));
}

/** Reloading or closing gets the browser's own question, and Back or Forward gets `ask`. */
export function holdBrowserExits(ask: (leave: () => void) => void): () => void {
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
    if (onTravel === undoTravel) onTravel = undefined;
  }

  window.addEventListener("beforeunload", warn);
  onTravel = undoTravel;
  return letGo;
}
