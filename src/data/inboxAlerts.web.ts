/** A browser raises no alerts for its inbox, so it need not remember what she knows of. */
export const noteSeen = (): Promise<void> => Promise.resolve();
export const noteScheduled = noteSeen;
