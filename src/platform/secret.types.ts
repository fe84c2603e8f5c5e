/** Where a token lives. A read may reject while the phone is locked, which is not "signed out". */
export type Secret = {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
  /** Only a browser has other tabs that could change it. */
  watch(onChange: () => void): void;
};
