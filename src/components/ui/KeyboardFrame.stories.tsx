import type { Meta, StoryObj } from "@storybook/react-native";
import { KeyboardFrame } from "./KeyboardFrame";
import { TextField } from "./TextField";

export default {
  title: "Kit/KeyboardFrame",
  component: KeyboardFrame,
  args: { children: <TextField label="Title" value="" /> },
} satisfies Meta<typeof KeyboardFrame>;

export const Default: StoryObj<typeof KeyboardFrame> = {};
