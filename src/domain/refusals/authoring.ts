export const authoringRefusals = {
  area_exists: "An area with this name already exists.",
  edit_conflict: "Someone else changed this after you opened it. Read {{id}} again, add your changes, and save.",
  "invalid_input.areaUnknown": "areaIds: There is no area with the id {{id}}.",
  "invalid_input.captionFile": "captions: Captions need a WebVTT or SRT file, and “{{name}}” is another kind of file.",
  "invalid_input.captionLanguage": "captions: “{{language}}” is not a language code such as en or pt-BR.",
  "invalid_input.captionTwice": "captions: There are two files in the language {{language}}. Keep one of them.",
  "invalid_input.eventAudience": "areaIds: Choose an area or a program, or nobody will see the event.",
  "invalid_input.eventProgram": "programId: There is no such program.",
  "invalid_input.otherProgram": "A lesson can move only to another module of its own program.",
  "invalid_input.lessonType": "type: A lesson keeps its type. Add a new lesson and delete this one.",
  "invalid_input.notUploaded": "{{field}}: No file was uploaded for a lesson under this path. Upload it first.",
  "invalid_input.videoMissing": "mediaPath: A video lesson needs an MP4 or MOV video.",
  "invalid_input.simulationMissing": "mediaPath: A simulation needs an HTML file.",
  "invalid_input.quizMissing": "questions: A quiz needs at least one question.",
  "invalid_input.videoField":
    "{{field}}: A video lesson has no such field. It needs an MP4 or MOV video, in mediaPath.",
  "invalid_input.simulationField": "{{field}}: A simulation has no such field. It needs an HTML file, in mediaPath.",
  "invalid_input.quizField": "{{field}}: A quiz has no such field. It needs at least one question, in questions.",
  "invalid_input.caseStudyField":
    "{{field}}: A case study has no such field. It takes PDFs, images, office documents, CSV and plain text, in attachmentPaths.",
  "invalid_input.videoFile":
    "mediaPath: A video lesson needs an MP4 or MOV video, and “{{name}}” is another kind of file.",
  "invalid_input.simulationFile": "mediaPath: A simulation needs an HTML file, and “{{name}}” is another kind of file.",
  "invalid_input.caseStudyFile":
    "attachmentPaths: A case study takes PDFs, images, office documents, CSV and plain text, and “{{name}}” is another kind of file.",
  needs_lesson: "A published program needs at least one lesson. Add one first.",
  "needs_lesson.last":
    "A published program needs at least one lesson. Add another before you delete this one, or set the program back to draft.",
  "package_too_large.lessons": "A program can have at most {{max}} lessons. Split it into two programs.",
  "package_too_large.files": "A program can have at most {{gigabytes}} GB of files. Split it into two programs.",
  "package_too_large.text":
    "A program can have at most {{megabytes}} MB of text, questions and file lists. Split it into two programs.",
  stale_order: "The order must name each item once. The list may have changed: reload it and try again.",
  too_many_areas: "A school can have at most {{max}} areas.",
  too_many_assignments: "A program can have at most {{max}} assignments. Delete past ones.",
  too_many_modules: "A program can have at most {{max}} modules.",
} as const;
