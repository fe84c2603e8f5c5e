export type ErrorListener = (error: unknown, during: string) => void;

const listeners = new Set<ErrorListener>();

/** Where a failure goes that no screen shows. `during` names the step in fixed words, never with a user's text. */
export function reportError(error: unknown, during: string): void {
  for (const listener of listeners) listener(error, during);
}

/** `reportError` for a promise: `.catch(reportAs("storing a draft"))`. */
export function reportAs(during: string): (error: unknown) => undefined {
  return (error) => void reportError(error, during);
}

export function onErrorReported(listener: ErrorListener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
