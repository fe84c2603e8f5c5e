import { createCipheriv, hash } from "node:crypto";
import { readFileSync } from "node:fs";
import { resolve } from "node:path";

export type VideoOptions = { durationSec?: number; sizeBytes?: number; seed?: string | number };

/** Tests, browser tests and benchmarks all run from the project's root. */
export const fixture = (name: string): Buffer => readFileSync(resolve("server/testing/fixtures", name));

/** Bytes that do not compress, the same for the same seed. */
export function noise(length: number, seed: string | number = 0): Buffer {
  return createCipheriv("aes-256-ctr", hash("sha256", String(seed), "buffer"), Buffer.alloc(16)).update(
    Buffer.alloc(length),
  );
}

/**
 * A playable H.264 video of 20 frames, stretched to the duration and padded to the size (at least 9,400 bytes).
 * Different seeds give different files.
 */
export function videoBytes({ durationSec = 10, sizeBytes = 10_000, seed = 0 }: VideoOptions = {}): Buffer {
  const video = fixture("plain.mp4");
  const field = (box: string, offset: number): number => video.indexOf(box) + offset;
  video.writeUInt32BE(durationSec * 1000, field("mvhd", 20));
  video.writeUInt32BE(durationSec * 1000, field("tkhd", 24));
  video.writeUInt32BE(Math.round(video.readUInt32BE(field("mdhd", 20)) / durationSec), field("mdhd", 16));

  const padding = noise(Math.max(sizeBytes - video.length, 64), seed);
  padding.writeUInt32BE(padding.length);
  padding.write("free", 4);
  return Buffer.concat([video, padding]);
}

/** A one-page PDF that shows the text, which must be plain ASCII. */
export function pdfBytes(text = "Tender file"): Buffer {
  const page = `BT /F1 18 Tf 40 100 Td (${text}) Tj ET`;
  const objects = [
    "<</Type/Catalog/Pages 2 0 R>>",
    "<</Type/Pages/Kids[3 0 R]/Count 1>>",
    "<</Type/Page/Parent 2 0 R/MediaBox[0 0 300 200]/Contents 4 0 R/Resources<</Font<</F1 5 0 R>>>>>>",
    `<</Length ${page.length}>>\nstream\n${page}\nendstream`,
    "<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>",
  ];
  let pdf = "%PDF-1.4\n";
  let index = "xref\n0 6\n0000000000 65535 f \n";
  objects.forEach((object, position) => {
    index += `${String(pdf.length).padStart(10, "0")} 00000 n \n`;
    pdf += `${position + 1} 0 obj\n${object}\nendobj\n`;
  });
  return Buffer.from(`${pdf}${index}trailer\n<</Size 6/Root 1 0 R>>\nstartxref\n${pdf.length}\n%%EOF\n`);
}

/** Its button, "Finish", reports completion. */
export const SIMULATION_HTML = `<!doctype html>
<html lang="en"><meta charset="utf-8"><title>Simulation</title>
<main><h1>Award the contract</h1>
<button onclick="(window.ReactNativeWebView || window.parent).postMessage(JSON.stringify({ type: 'complete' }), '*')">Finish</button>
</main></html>`;

/** fragmented.mp4 with its fragments replaced by any number of tiny ones, of one frame each. */
export function fragmentedVideoBytes(fragments: number): Buffer {
  const box = (type: string, ...parts: (Buffer | number)[]): Buffer => {
    const word = (value: number): Buffer => Buffer.from(value.toString(16).padStart(8, "0"), "hex");
    const content = Buffer.concat(parts.map((part) => (typeof part === "number" ? word(part) : part)));
    return Buffer.concat([word(content.length + 8), Buffer.from(type), content]);
  };
  const video = fixture("fragmented.mp4");
  const ticksPerSecond = video.readUInt32BE(video.indexOf("mdhd") + 16);
  const traf = box(
    "traf",
    box("tfhd", 0x20008, 1, ticksPerSecond / 8),
    box("tfdt", 0, 0),
    box("trun", 0x201, 1, 100, 11),
  );
  const fragment = Buffer.concat([box("moof", box("mfhd", 0, 1), traf), box("mdat", Buffer.alloc(11))]);
  return Buffer.concat([
    video.subarray(0, video.indexOf("moof") - 4),
    Buffer.alloc(fragments * fragment.length, fragment),
  ]);
}
