export const sync = {
  status: {
    checking: "Checking your progress",
    unreadable: "Some progress could not be checked",
    offline_one: "1 item waiting for a connection",
    offline_other: "{{count}} items waiting for a connection",
    retrying_one: "1 item waiting. Sending it again shortly",
    retrying_other: "{{count}} items waiting. Sending them again shortly",
    sending_one: "Sending 1 item",
    sending_other: "Sending {{count}} items",
    refused_one: "1 item was refused",
    refused_other: "{{count}} items were refused",
    unconfirmed: "Could not check your progress with the school. Trying again shortly",
    saved: "All progress saved",
  },
  lastSync: "Last synced {{time}}",
  neverSynced: "Not synced yet",
  syncNow: "Sync now",
  pendingMark: "Waiting to sync",
  refusedMark: "Not synced: see Downloads",
  sendAgain: "Send again",
  dismiss: "Dismiss",
  damaged:
    "Some progress on this device was damaged, and the school's copy takes its place. Check the lessons that you worked on last.",
  showMore: "Show more ({{count}})",
  refused: {
    progress: "Progress in “{{lesson}}”",
    attempt: "Attempt at “{{lesson}}”",
    unlistedLesson: "Unlisted lesson",
  },
  reasons: {
    invalid: "The school's server could not read it. Update the app, then send it again.",
    unknown_lesson: "The school's server does not know this lesson.",
    unknown_version:
      "The school no longer has the version of the quiz that you took, so it cannot be scored. It has cost you no attempt. Please take the quiz again.",
    not_enrolled: "You are not enrolled in this program. Enroll, and it is sent by itself.",
    quiz_locked: "You had already used every attempt. If the school allows more, send it again.",
    too_large: "It is too large. Discard the versions of your reflection that you no longer need.",
    course_too_large:
      "Your place in this course takes more than 1 MB, so it stays on this device. The school has your result.",
  },
  storage: {
    read: "Some of the progress on this device could not be read. Nothing has been removed.",
    write: "This device could not save your progress. Free some space, then try again.",
  },
  errors: {
    storage_failed: "This device could not save or read your progress. Free some space, then try again.",
    not_read: "Your programs could not be fetched from the school. Trying again shortly.",
    quiz_locked: "You have used every attempt at this quiz.",
    reflection_too_long: "Not saved: a reflection may have at most 10,000 characters.",
    course_state_too_large:
      "This course wants to keep more than 1 MB, so your place in it is no longer saved. Your result still counts. Finish it before you leave, or tell the school.",
  },
} as const;
