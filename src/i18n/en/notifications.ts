import { notices } from "@/domain/notices";

export const notifications = {
  title: "Notifications",
  inbox: "Inbox",
  unread: "Unread",
  unreadCount: "{{count}} unread",
  notices,
  newReplies_one: "{{count}} new reply",
  newReplies_other: "{{count}} new replies",
  due: "Due {{date}}",
  starts: "Starts {{date}}",
  sent: "Sent {{date}}",
  programGone: "This program is no longer offered.",
  threadGone: "This thread is no longer here.",
  markAllRead: "Mark all as read",
  emptyTitle: "Nothing here yet",
  emptyText: "New programs in your areas, deadlines, events and forum replies arrive here.",
  offline: "The inbox needs a connection. Reminders already set on this device still appear.",
  preferences: "Notify me about",
  categories: {
    newPrograms: "New programs",
    deadlines: "Deadlines",
    events: "Events",
    replies: "Forum replies",
  },
  permission: {
    unasked: "Get reminders of deadlines and events on this device, also when you are offline.",
    ask: "Allow reminders",
    denied: "Notifications are turned off in this device's settings. Your inbox still fills.",
    deniedInBrowser:
      "Notifications are blocked in this browser. Your inbox still fills. To get reminders, open the site settings beside the address and allow them.",
    openSettings: "Open settings",
  },
  device: {
    channel: "Deadlines and events",
    inboxChannel: "New in your inbox",
    deadlines_one: "Due in {{count}} hour",
    deadlines_other: "Due in {{count}} hours",
    events_one: "Starts in {{count}} hour",
    events_other: "Starts in {{count}} hours",
  },
} as const;
