export const mediaRefusals = {
  "invalid_input.upload": "The upload did not arrive whole. Send one file in the multipart field `file`.",
  empty_file: "The file is empty. Save or export it again, then upload it.",
  "damaged_file.video":
    "The video is incomplete or damaged: it may have been cut off while it was copied. Export it again, then upload it.",
  "damaged_file.pdf":
    "The PDF is incomplete or damaged: it may have been cut off while it was copied. Export it again, then upload it.",
  "damaged_file.picture":
    "The picture is incomplete or damaged: it may have been cut off while it was copied. Export it again, then upload it.",
  "unsupported_video.format":
    "This video uses the {{format}} format, which some phones cannot play. Export it as an MP4 with H.264 video and AAC sound, then upload that.",
  "unsupported_video.codec":
    "This video uses {{codec}}, which some phones cannot play. Export it as an MP4 with H.264 video and AAC sound, then upload that.",
  "unsupported_video.otherCodec":
    "This video uses a codec other than H.264, which some phones cannot play. Export it as an MP4 with H.264 video and AAC sound, then upload that.",
  "unsupported_video.colour":
    "This video uses H.264 with 10-bit, 4:2:2 or 4:4:4 colour instead of 8-bit 4:2:0, which some phones cannot play. Export it as an MP4 with H.264 video and AAC sound, then upload that.",
  "unsupported_video.sound":
    "This video uses a sound format other than AAC, which some phones cannot play. Export it as an MP4 with H.264 video and AAC sound, then upload that.",
  "unsupported_video.audio":
    "This school's server cannot take audio lectures, because it has no ffmpeg. Ask whoever runs it to install ffmpeg, or attach the file to a case study.",
  "unsupported_video.noPicture":
    "This file has no picture. Export it as an MP4 with H.264 video and AAC sound, then upload that.",
  zipped_file:
    "This is a ZIP or similar archive. A simulation must be one self-contained HTML file, with its scripts, styles and images inside it. Unzip other files and upload each by itself.",
  "zipped_file.simulation":
    "This is a ZIP or similar archive. A simulation must be one self-contained HTML file, with its scripts, styles and images inside it.",
  "zipped_file.attachment": "This is a ZIP or similar archive. Unzip it and upload each file by itself.",
  not_utf8:
    "This HTML file is not in the UTF-8 encoding, so its letters would be garbled. Save it as UTF-8, then upload it again.",
  "not_utf8.captions":
    "This caption file is not in the UTF-8 encoding, so its letters would be garbled. Open it in Notepad or your caption editor, choose Save As with the encoding UTF-8, then upload it again.",
  "unsupported_file.imageFormat":
    "Some devices cannot show a {{format}} image. Save it as JPEG or PNG, then upload that.",
  "unsupported_file.lesson":
    "This kind of file cannot be used in a lesson. Upload an MP4 or MOV video or another recording, WebVTT or SRT captions, an HTML simulation, a PDF, a JPEG, PNG, GIF or WebP image, a CSV or text file, or an office document without macros or a password.",
  "unsupported_file.video":
    "This kind of file cannot be a lesson's video. Upload an MP4 or MOV video, or another recording.",
  "unsupported_file.captions": "This kind of file cannot be captions. Upload a WebVTT (.vtt) or SRT (.srt) file.",
  "damaged_file.captionTime":
    "The times on line {{line}} cannot be read, or end before they begin. Write them like 00:01:02,500 --> 00:01:04,000, then upload the file again.",
  "damaged_file.noCaptions": "This file has no captions in it. Export it again as WebVTT or SRT, then upload it.",
  "unsupported_file.simulation": "This kind of file cannot be a simulation. Upload one self-contained HTML file.",
  "unsupported_file.attachment":
    "This kind of file cannot be attached to a case study. Upload a PDF, a JPEG, PNG, GIF or WebP image, a CSV or text file, an audio file, or an office document without macros or a password.",
  "unsupported_file.forum": "Only images (JPEG, PNG, GIF or WebP) and PDF files can be attached.",
  "file_too_large.video":
    "A video can be at most {{size}}. Export it at a lower quality, or split it into several lessons.",
  "file_too_large.captions": "A caption file can be at most {{size}}. Split the lecture into several lessons.",
  "file_too_large.simulation": "A simulation can be at most {{size}}. Make the images and sounds inside it smaller.",
  "file_too_large.attachment":
    "A case study's attachment can be at most {{size}}. Compress it, or split it into several files.",
  "file_too_large.forum": "An attachment can be at most {{size}}. Choose a smaller file.",
  "file_too_large.pixels":
    "A picture of this kind can have at most {{megapixels}} megapixels. Save it at a smaller size.",
  link_expired: "This address has expired. Open the lesson again.",
  bad_range: "The range lies beyond the end of the file.",
  "not_enrolled.left": "This learner has left the program.",
  unprintable_name:
    "Certificates cannot show “{{characters}}”. Use another spelling, in Latin, Greek or Cyrillic letters.",
  "unprintable_name.invisible":
    "Certificates cannot show an invisible character in this name. Use another spelling, in Latin, Greek or Cyrillic letters.",
} as const;
