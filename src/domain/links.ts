/** Other schemes run code, read files or start other apps, and a relative address would lead into the API. */
export function isSafeLink(address: string): boolean {
  return /^(https?:\/\/|mailto:|tel:)[^\s/]/i.test(address);
}
