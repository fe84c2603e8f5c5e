import type { Meta, StoryObj } from "@storybook/react-native";
import { action } from "storybook/actions";
import { TextField } from "./TextField";

export default {
  title: "Kit/TextField",
  component: TextField,
  args: { label: "Title", value: "Award criteria", onChangeText: action("onChangeText") },
} satisfies Meta<typeof TextField>;

export const Line: StoryObj<typeof TextField> = {};
export const Area: StoryObj<typeof TextField> = { args: { multiline: true, maxChars: 5000 } };
export const Refused: StoryObj<typeof TextField> = { args: { value: "", error: "This is required." } };
