import type { Meta, StoryObj } from "@storybook/react-native";
import { Field } from "./Field";
import { Text } from "./Text";

export default {
  title: "Kit/Field",
  component: Field,
  args: { label: "Deadline", children: <Text>6 Jan 2027</Text> },
} satisfies Meta<typeof Field>;

export const Hint: StoryObj<typeof Field> = { args: { hint: "Learners are reminded twice." } };
export const Refused: StoryObj<typeof Field> = { args: { error: "Choose a later date." } };
