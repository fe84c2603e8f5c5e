import type { Meta, StoryObj } from "@storybook/react-native";
import { ProgressBar } from "./ProgressBar";

export default {
  title: "Kit/ProgressBar",
  component: ProgressBar,
  args: { label: "5 of 8 lessons", percent: 62 },
} satisfies Meta<typeof ProgressBar>;

export const Labelled: StoryObj<typeof ProgressBar> = {};
export const Bare: StoryObj<typeof ProgressBar> = { args: { bare: true } };
