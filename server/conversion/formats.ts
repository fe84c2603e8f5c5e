const EXTENSIONS = {
  mov: ["mp4", "mov", "m4a", "m4b", "3g2"],
  matroska: ["webm", "mkv"],
  ogg: ["ogg", "oga", "ogv", "ogx", "opus", "spx"],
  mp3: ["mp3", "mp2"],
  mpegts: ["mts"],
  mpeg: ["mpg"],
  aiff: ["aif"],
  ...Object.fromEntries(["avi", "asf", "flv", "mxf", "wav", "flac", "aac", "amr", "ac3"].map((name) => [name, [name]])),
};

/** The formats that can be converted: ffmpeg's demuxer for each extension that the bytes can give an upload. */
export const DEMUXERS: Partial<Record<string, string>> = Object.fromEntries(
  Object.entries(EXTENSIONS).flatMap(([demuxer, extensions]) => extensions.map((ext) => [ext, demuxer])),
);
