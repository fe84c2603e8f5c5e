export const forumRefusals = {
  "id_taken.post": "This id is in use. Send a new one, or none.",
  thread_locked: "This thread is locked, so it takes no more replies.",
  post_hidden: "A moderator removed this post, so it cannot be edited.",
  edit_window_over: "A post can be edited for 30 minutes. Add a reply instead.",
  "invalid_input.forum_attachment":
    "The attachment is not a forum upload of yours, or has expired. Remove it and attach the file again.",
  "invalid_input.linked_lesson": "Only a lesson of this forum's program, or of a published one, can be linked.",
  "invalid_input.reply_title": "Only a thread's first post has a title.",
} as const;
