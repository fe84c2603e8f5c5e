export const notifications = {
  title: "Notifications",
  device: {
    channel: "Deadlines and events",
    deadlines: "Due in {{hours}} hours",
    events: "Starts in {{hours}} hours",
  },
} as const;
