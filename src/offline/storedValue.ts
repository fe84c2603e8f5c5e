/** Raise this, and migrate in `decodeStored`, when the shape of anything stored on a device changes. */
const FORMAT = 1;

export function encodeStored(value: unknown): string {
  return JSON.stringify({ format: FORMAT, value });
}

/** Throws on what it cannot read, so that a damaged or newer value is never taken for an absent one. */
export function decodeStored<Value>(text: string): Value {
  const stored = JSON.parse(text) as { format: number; value: Value };
  if (stored.format !== FORMAT) throw new Error(`Stored format ${stored.format} is unknown to this release.`);
  return stored.value;
}
