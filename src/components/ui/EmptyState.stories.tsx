import type { Meta, StoryObj } from "@storybook/react-native";
import { action } from "storybook/actions";
import { EmptyState } from "./EmptyState";

export default {
  title: "Kit/EmptyState",
  component: EmptyState,
  args: {
    icon: "insights",
    title: "No progress yet",
    message: "Enroll in a program to begin.",
    action: { label: "Browse programs", onPress: action("onPress") },
  },
} satisfies Meta<typeof EmptyState>;

export const Default: StoryObj<typeof EmptyState> = {};
