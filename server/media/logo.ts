import { refuse } from "../http/errors";

/** About 280 dots to the inch on a certificate. */
const SIZE = { width: 660, height: 240 };
const MAX_MEGAPIXELS = 40;

/** A small PNG on white, as a data: address. Without transparency a PDF takes it as it is, and need not decode it. */
export async function drawLogo(file: string): Promise<string> {
  const { default: sharp } = await import("sharp");
  const damaged = (): never => {
    throw refuse(400, "invalid_input.logo");
  };
  const picture = sharp(file, { autoOrient: true, limitInputPixels: false });
  const { width, height } = await picture.metadata().catch(damaged);
  if (width * height > MAX_MEGAPIXELS * 1e6) throw refuse(413, "file_too_large.pixels", { megapixels: MAX_MEGAPIXELS });
  const png = await picture
    .resize({ ...SIZE, fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .png({ palette: true, colours: 128, dither: 0 })
    .toBuffer()
    .catch(damaged);
  return `data:image/png;base64,${png.toString("base64")}`;
}
