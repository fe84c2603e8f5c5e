/** Has a lecture count as a recording without a picture, in a school that has no ffmpeg to take a real one. */
export function markSoundOnly(school, { mediaPath }) {
  return school.db.updateTable("mediaFiles").set({ kind: "audio" }).where("path", "=", mediaPath).execute();
}
