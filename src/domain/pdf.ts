/** Whether these bytes begin and end as the school's certificates do. */
export function isWholePdf(bytes: Uint8Array): boolean {
  const text = (part: Uint8Array): string => new TextDecoder().decode(part);
  return text(bytes.subarray(0, 5)) === "%PDF-" && text(bytes.subarray(-6)) === "%%EOF\n";
}
