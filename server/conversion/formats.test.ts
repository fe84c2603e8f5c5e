import { hash } from "node:crypto";
import { describe, expect, test } from "vitest";
import { converted, createProgram, enroll, fixture, noise } from "../testing";
import { outcome, withSchool } from "../testing/suite";
import { cornersOf, describeStreams, PICTURE, record, TONE } from "./conversion.testing";

let school;
withSchool("all", (started) => (school = started), { FFMPEG: "ffmpeg" });

const PLACE = "+48.8584+002.2945/";
const HEVC = "-c:v libx265 -x265-params log-level=none -tag:v hvc1";
const hdr = (transfer) =>
  `-vf zscale=tin=bt709:pin=bt709:min=bt470bg:rin=tv:p=bt2020:t=${transfer}:m=bt2020nc:r=tv:npl=203,format=yuv420p10le -color_trc ${transfer} -color_primaries bt2020 -colorspace bt2020nc`;

/** Uploads a recording and uses it at once. Gives the lesson and both sizes as a learner gets them in the end. */
async function teach(content) {
  const upload = await school.admin.upload(await content, "Lecture 1.bin");
  const { program, lessons } = await createProgram(school.admin, {
    lessons: [{ type: "video", title: "Lecture", mediaPath: upload.path }],
  });
  const learner = await school.learner();
  await enroll(learner, program.id);
  const lesson = await converted(school, lessons[0]);
  const sizes = [];
  for (const file of [lesson.files[0], lesson.smallFile]) {
    const { bytes } = await learner.request("GET", `/media/${file.path}`);
    expect(hash("sha256", bytes)).toBe(file.sha256);
    sizes.push({ bytes, ...(await describeStreams(bytes)) });
  }
  expect(lesson).toMatchObject({ version: 1, mediaPath: lesson.files[0].path });
  expect(lesson.smallFile.sizeBytes).toBeLessThanOrEqual(lesson.files[0].sizeBytes);
  for (const { seconds } of sizes) expect(seconds).toBeCloseTo(lesson.durationSec, 0);
  return { upload, lesson, learner, sizes };
}

function expectColours(corners, tolerance = 16) {
  const wanted = [0xc0, 0x30, 0x30, 0x80, 0x80, 0x80];
  corners.flat().forEach((value, index) => expect(Math.abs(value - wanted[index])).toBeLessThan(tolerance));
}

describe("an upload", { timeout: 180_000 }, () => {
  test.each([
    ["WebM without a stated duration", "webm", `${PICTURE} ${TONE} -c:v libvpx -c:a libopus -live 1`],
    ["4:4:4 in odd sizes without sound", "mkv", `${PICTURE} -vf scale=161:91 -c:v libx264 -pix_fmt yuv444p`],
    ["a variable frame rate", "mkv", `${PICTURE} ${TONE} -vf select=not(between(n\\,3\\,12)) -fps_mode vfr`],
    ["Windows Media", "wmv", `${PICTURE} ${TONE}`],
    ["a camcorder's transport stream", "ts", `${PICTURE} ${TONE} -r 25 -flags +ildct -c:a ac3`],
    ["a screen in RGB", "avi", `${PICTURE} -c:v png`],
    ["10-bit HLG", "mov", `${PICTURE} ${TONE} ${hdr("arib-std-b67")} ${HEVC}`],
    ["10-bit PQ", "mp4", `${PICTURE} ${hdr("smpte2084")} ${HEVC}`],
  ])("of %s comes out as H.264 for every phone, whole and in its colours", async (_case, ext, words) => {
    const { lesson, sizes } = await teach(record(ext, words));
    expect(lesson.durationSec).toBeCloseTo(2, 0);
    for (const { streams, bytes } of sizes) {
      expect(streams.map(({ codec_name }) => codec_name)).toEqual(words.includes(TONE) ? ["h264", "aac"] : ["h264"]);
      expect(streams[0].pix_fmt).toBe("yuv420p");
      expect(streams[0].color_transfer ?? "bt709").toBe("bt709");
      expectColours(await cornersOf(bytes));
    }
  });

  test.each([
    [
      "HEVC with Apple's tag",
      HEVC,
      `-movflags use_metadata_tags -metadata com.apple.quicktime.location.ISO6709=${PLACE}`,
    ],
    ["playable H.264", "-c:v libx264", `-metadata location=${PLACE}`],
  ])("from a phone held upright, in %s, is upright and tells nobody where it was", async (_case, codec, tag) => {
    const flat = await record("mov", `${PICTURE} ${TONE} ${codec} ${tag}`);
    // A quarter turn to the right, in the matrix of the picture's track.
    const matrixAt = flat.indexOf("tkhd") + 44;
    [0, 0x10000, 0, -0x10000, 0].forEach((value, index) => flat.writeInt32BE(value, matrixAt + 4 * index));
    expect(flat.includes(PLACE)).toBe(true);
    const { upload, learner, sizes } = await teach(flat);
    for (const { bytes } of sizes) {
      expect(bytes.toString("latin1")).not.toMatch(/48\.8584|loci|\xa9xyz|location/);
      const frame = await describeStreams(await record("png", "-frames:v 1", bytes));
      expect(frame.streams[0]).toMatchObject({ width: 90, height: 160 });
      expectColours(await cornersOf(bytes));
    }
    expect((await learner.request("GET", `/media/${upload.path}`)).status).toBe(404);
    expect((await learner.request("POST", "/media-links", { path: upload.path })).status).toBe(404);
  });

  test("with a drone's position in its subtitles loses them", async () => {
    const notes = Buffer.from("1\n00:00:00,000 --> 00:00:02,000\n[latitude: 48.8584] [longitude: 2.2945]\n");
    const { sizes } = await teach(record("mp4", `${PICTURE} -c:s mov_text`, notes));
    expect(sizes.map(({ bytes }) => bytes.includes("48.8584"))).toEqual([false, false]);
  });

  test("that phones play stays as it is, and its small version is as long although it ends in a still", async () => {
    const words =
      "-f lavfi -i testsrc2=s=1280x720:r=10:d=1,trim=end_frame=1,tpad=stop=29:stop_mode=clone -qp 5 -preset ultrafast";
    const { upload, lesson, sizes } = await teach(record("mp4", words));
    expect(lesson.files).toEqual([upload]);
    expect(lesson.smallFile.sizeBytes).toBeLessThan(upload.sizeBytes / 2);
    expect(sizes[1].streams[0].height).toBe(720);
    expect(sizes[1].seconds).toBeGreaterThanOrEqual(3);
  });

  test.each([
    ["mp3", `${TONE} ${PICTURE} -map 0 -map 1 -c:v png -metadata location=${PLACE}`.replace("d=2,", "d=0.1,")],
    ["m4a", `${TONE} -metadata location=${PLACE}`],
    ["mp4", TONE],
    ["wav", TONE],
    ["opus", TONE],
  ])("of sound in %s is a video lesson without a picture", async (ext, words) => {
    const { upload, lesson, sizes } = await teach(record(ext, words));
    expect(upload.mime).toMatch(/^audio\//);
    expect(lesson).toMatchObject({ audioOnly: true, files: [{ mime: "audio/mp4", name: "Lecture 1.m4a" }] });
    expect(lesson.durationSec).toBeCloseTo(2, 0);
    for (const { streams, bytes } of sizes) {
      expect(streams.map(({ codec_name }) => codec_name)).toEqual(["aac"]);
      expect(bytes.toString("latin1")).not.toMatch(/48\.8584|loci/);
    }
  });

  test.each(["lesson", "lesson&field=attachment"])(
    "of audio for a case study (%s) is handed on unchanged",
    async (purpose) => {
      const sound = await record("mp3", "-f lavfi -i sine=f=300:d=1");
      const upload = await school.admin.upload(sound, "Interview.mp3", purpose);
      const { program, lessons } = await createProgram(school.admin, {
        lessons: [{ type: "caseStudy", title: "Listen", attachmentPaths: [upload.path] }],
      });
      const learner = await school.learner();
      await enroll(learner, program.id);
      expect(lessons[0].files).toEqual([upload]);
      expect((await learner.request("GET", `/media/${upload.path}`)).bytes).toEqual(sound);
    },
  );

  test.each([
    [
      "a WebM's first bytes and then noise",
      Buffer.concat([fixture("vp8.webm").subarray(0, 48), noise(5_000)]),
      /^400 damaged_file/,
    ],
    ["a playlist that names another file", "ffconcat version 1.0\nfile 'other.mp4'\n", /^415 unsupported_file/],
    ["a playlist behind an MP3's tag", `ID3\x03\0\0\0\0\0\0#EXTM3U\n#EXTINF:1,\nother.ts\n`, /^(400|415) /],
    ["a cut HEVC video", fixture("hevc.mov").subarray(0, -20), /^400 damaged_file/],
  ])("of %s is refused at once", async (_case, content, expected) => {
    expect(await outcome(school.admin.tryUpload(content, "lecture.mp4", "lesson&field=video"))).toMatch(expected);
  });

  test("that was cut off fails, and does not pass for a shorter lecture", async () => {
    const whole = await record("mkv", "-f lavfi -i sine=d=20 -c:a flac");
    await expect(teach(whole.subarray(0, whole.length / 2))).rejects.toThrow("cutShort");
  });
});
