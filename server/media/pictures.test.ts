import { hash } from "node:crypto";
import { crc32 } from "node:zlib";
import sharp from "sharp";
import { expect, test } from "vitest";
import { fixture } from "../testing";
import { describePhoto, photoBytes, PLACE } from "../testing/photos";
import { outcome, withSchool } from "../testing/suite";

let school;
withSchool("all", (started) => (school = started));

async function served(content, purpose = "forum") {
  const file = await school.admin.upload(content, "photo", purpose);
  const { bytes } = await school.admin.request("GET", `/media/${file.path}`);
  expect([bytes.length, hash("sha256", bytes)]).toEqual([file.sizeBytes, file.sha256]);
  return bytes;
}

const plain = (format) => sharp(fixture("picture.png")).toFormat(format).toBuffer();
const inserted = (bytes, at, ...parts) =>
  Buffer.concat([bytes.subarray(0, at), ...parts.map((part) => Buffer.from(part)), bytes.subarray(at)]);

function withPngNote(png) {
  const [note, sum] = [Buffer.from(`tEXtComment\0${PLACE}`), Buffer.alloc(4)];
  sum.writeUInt32BE(crc32(note));
  return inserted(png, png.length - 12, [0, 0, 0, note.length - 4], note, sum);
}

test.each(["jpeg", "png", "webp"])("a %s photo loses its position and stays upright", async (format) => {
  const photo = await photoBytes(format);
  expect(await describePhoto(photo)).toBe("40x20 blue on top, with metadata");
  for (const purpose of ["forum", "lesson"])
    expect(await describePhoto(await served(photo, purpose))).toBe("20x40 red on top, bare");
});

test.each([
  ["a JPEG's comment", async () => inserted(await plain("jpeg"), 2, [0xff, 0xfe, 0, PLACE.length + 2], PLACE)],
  ["what follows a JPEG's end", async () => Buffer.concat([await plain("jpeg"), Buffer.from(PLACE)])],
  ["a note after a PNG's pixels", async () => withPngNote(fixture("picture.png"))],
])("%s gives nothing away", async (_case, make) => {
  const bytes = await served(await make());
  expect(bytes.includes(PLACE)).toBe(false);
  expect((await sharp(bytes).stats()).channels).not.toEqual([]);
});

test("an animation loses its notes and keeps its frames", async () => {
  expect(await served(withPngNote(fixture("animated.png")))).toSatisfy(
    (png) => !png.includes(PLACE) && png.toString("latin1").match(/fcTL/g).length === 3,
  );
  const frames = ["red", "blue"].map((background) => ({ create: { width: 8, height: 8, channels: 3, background } }));
  const gif = await sharp(frames, { join: { animated: true } })
    .gif({ delay: [200, 300] })
    .toBuffer();
  const cleaned = await served(inserted(gif, gif.length - 1, [0x21, 0xfe, PLACE.length], PLACE, [0]));
  expect(cleaned.includes(PLACE)).toBe(false);
  expect(await sharp(cleaned).metadata()).toMatchObject({ pages: 2, delay: [200, 300] });
});

test.each(["jpeg", "png", "webp", "gif"])("a %s without metadata loses no quality", async (format) => {
  expect(await served(await plain(format))).toEqual(await plain(format));
});

test("a photo that cannot be cleaned is refused, not published", async () => {
  const photo = await photoBytes();
  const sizeAt = photo.lastIndexOf("\xff\xc0", undefined, "latin1") + 5;
  const attach = (content) => outcome(school.admin.tryUpload(content, "photo.jpg", "forum"));
  expect(await attach(photo.subarray(0, sizeAt))).toMatch(/^400 damaged_file: The picture/);
  expect(await attach(photo.fill(0x30, sizeAt, sizeAt + 4))).toMatch(/^413 .*at most 66 megapixels/);
});
