import type { Meta, StoryObj } from "@storybook/react-native";
import { AlertPill } from "./AlertPill";

export default {
  title: "Kit/AlertPill",
  component: AlertPill,
  args: { message: "Offline – showing saved content" },
} satisfies Meta<typeof AlertPill>;

export const Info: StoryObj<typeof AlertPill> = { args: { icon: "cloud-off" } };
export const Success: StoryObj<typeof AlertPill> = { args: { tone: "success", message: "All progress saved" } };
export const Warning: StoryObj<typeof AlertPill> = {
  args: { tone: "warning", message: "Space is low", detail: "180 MB are free." },
};
export const Danger: StoryObj<typeof AlertPill> = { args: { tone: "danger", message: "Download failed – retry" } };
