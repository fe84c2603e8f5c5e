export const mediaRefusals = {
  "invalid_input.upload": "The upload did not arrive whole. Send one file in the multipart field `file`.",
  "invalid_input.bundle": "One request can ask for at most {{megabytes}} MB of a course's files.",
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
  zipped_file: "This is a {{format}} archive. Unpack it, then upload its files or a ZIP of the course.",
  "damaged_file.zip":
    "The ZIP is incomplete or damaged: it may have been cut off while it was copied. Export or zip it again, then upload it.",
  "damaged_file.courseManifest":
    "The course's imsmanifest.xml cannot be read, or does not say which page to open. Export the course again as SCORM 1.2 or SCORM 2004, then upload it.",
  "not_utf8.courseManifest":
    "The course's imsmanifest.xml is not in the encoding that it names, so its letters would be garbled. Save it as UTF-8, then zip the course again.",
  no_launch_page:
    "This ZIP has no launch page. It needs a SCORM imsmanifest.xml or an index.html. Name the first page index.html, then zip the folder again.",
  "no_launch_page.missing":
    "The course's launch page, {{name}}, is not in the ZIP. Export the course again, then upload it.",
  "no_launch_page.remote":
    "The course's launch page is on another site, {{name}}, so it cannot work offline. Export the course with its content inside the package.",
  "no_launch_page.nested":
    "This ZIP has no launch page, but holds another ZIP, {{name}}. Unzip it and upload that one.",
  "no_launch_page.several":
    "This ZIP has more than one launch page, such as {{first}} and {{second}}. Zip each course by itself.",
  needs_other_files:
    "This HTML file needs other files beside it, such as {{name}}. Zip the folder that holds them all, then upload the ZIP.",
  unsafe_path:
    "The ZIP holds a file with an unsafe path, {{name}}. Put the course into one folder, then zip that folder.",
  "unsafe_path.link": "The ZIP holds a link instead of a file, {{name}}. Put the file in its place, then zip it again.",
  "unsafe_path.long": "A path in the ZIP is longer than {{max}} characters: {{name}}. Shorten it, then zip it again.",
  "unsupported_course.h5p":
    "This is H5P content, which cannot be played here. Upload a SCORM package, or a ZIP of a folder of HTML.",
  "unsupported_course.password": "This ZIP has a password. Zip the course without one, then upload it.",
  "unsupported_course.compression":
    "This ZIP uses an unusual kind of compression. Zip the course again with the ordinary method, Deflate.",
  "unsupported_course.names":
    "The file names in this ZIP are in an old encoding that cannot be read, such as {{name}}. Zip the course again with UTF-8 names.",
  "course_too_large.bytes":
    "A course can be at most {{gigabytes}} GB when unpacked. Make its videos smaller, or split it into several lessons.",
  "course_too_large.files": "A course can have at most {{max}} files. Split it into several lessons.",
  "course_too_large.items": "A SCORM course can have at most {{max}} parts. Split it into several lessons.",
  "course_too_large.manifest":
    "A course's imsmanifest.xml can be at most {{megabytes}} MB. Split the course into several lessons.",
  "file_too_large.course": "A ZIP can be at most {{size}}. Make its videos smaller, or split it into several lessons.",
  "zipped_file.attachment": "This is a ZIP or similar archive. Unzip it and upload each file by itself.",
  not_utf8:
    "This HTML file is not in the UTF-8 encoding, so its letters would be garbled. Save it as UTF-8, then upload it again.",
  "not_utf8.captions":
    "This caption file is not in the UTF-8 encoding, so its letters would be garbled. Open it in Notepad or your caption editor, choose Save As with the encoding UTF-8, then upload it again.",
  "unsupported_file.imageFormat":
    "Some devices cannot show a {{format}} image. Save it as JPEG or PNG, then upload that.",
  "unsupported_file.lesson":
    "This kind of file cannot be used in a lesson. Upload an MP4 or MOV video or another recording, WebVTT or SRT captions, an HTML simulation, a zipped course, a PDF, a JPEG, PNG, GIF or WebP image, a CSV or text file, or an office document without macros or a password.",
  "unsupported_file.video":
    "This kind of file cannot be a lesson's video. Upload an MP4 or MOV video, or another recording.",
  "unsupported_file.captions": "This kind of file cannot be captions. Upload a WebVTT (.vtt) or SRT (.srt) file.",
  "damaged_file.captionTime":
    "The times on line {{line}} cannot be read, or end before they begin. Write them like 00:01:02,500 --> 00:01:04,000, then upload the file again.",
  "damaged_file.noCaptions": "This file has no captions in it. Export it again as WebVTT or SRT, then upload it.",
  "unsupported_file.simulation":
    "This kind of file cannot be a simulation. Upload an HTML file, a ZIP of a folder of HTML, or a SCORM package.",
  "unsupported_file.attachment":
    "This kind of file cannot be attached to a case study. Upload a PDF, a JPEG, PNG, GIF or WebP image, a CSV or text file, an audio file, or an office document without macros or a password.",
  "unsupported_file.forum": "Only images (JPEG, PNG, GIF or WebP) and PDF files can be attached.",
  "file_too_large.video":
    "A video can be at most {{size}}. Export it at a lower quality, or split it into several lessons.",
  "file_too_large.captions": "A caption file can be at most {{size}}. Split the lecture into several lessons.",
  "file_too_large.simulation":
    "A simulation in one HTML file can be at most {{size}}. Make the images and sounds inside it smaller, or upload it as a ZIP.",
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
