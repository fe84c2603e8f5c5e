/** The English for every notification. The server sends it as `title` and `body`, and the app words it again by its code. */
export const notices = {
  new_program: { title: "New program", body: "{{name}}" },
  deadline: { title: "Deadline within {{hours}} hours", body: "{{name}} ({{program}})" },
  deadline_moved: { title: "Deadline moved", body: "{{name}} ({{program}})" },
  deadline_removed: { title: "Deadline removed", body: "{{name}} ({{program}})" },
  event: { title: "Event within {{hours}} hours", body: "{{name}}" },
  event_moved: { title: "Event moved", body: "{{name}}" },
  event_removed: { title: "Event cancelled", body: "{{name}}" },
  reply: { title: "New reply", body: "{{name}}" },
  reply_untitled: { title: "New reply", body: "In a thread whose title was removed" },
} as const;

export type NoticeCode = keyof typeof notices;

export function isNoticeCode(code: string | undefined): code is NoticeCode {
  return code !== undefined && code in notices;
}
