import sharp from "sharp";

/** What a photo must not give away. */
export const PLACE = "Secret Street 1";

/** Taken with the phone on its side: stored as 40 by 20, red on the left, and upright as 20 by 40, red on top. */
export function photoBytes(format: "jpeg" | "png" | "webp" = "jpeg"): Promise<Buffer> {
  return sharp({ create: { width: 20, height: 20, channels: 3, background: "red" } })
    .extend({ right: 20, background: "blue" })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { ImageDescription: PLACE }, IFD3: { GPSLatitudeRef: "N", GPSLatitude: "37/1 58/1 0/1" } })
    .toFormat(format)
    .toBuffer();
}

/** "20x40 red on top, bare" for a `photoBytes` that was cleaned. */
export async function describePhoto(bytes: Buffer): Promise<string> {
  const { width, height, exif, xmp, orientation } = await sharp(bytes).metadata();
  const [red = 0] = await sharp(bytes)
    .extract({ left: width - 1, top: 0, width: 1, height: 1 })
    .raw()
    .toBuffer();
  const bare = !exif && !xmp && !orientation && !bytes.includes(PLACE);
  return `${width}x${height} ${red > 200 ? "red" : "blue"} on top, ${bare ? "bare" : "with metadata"}`;
}
