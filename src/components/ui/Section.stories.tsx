import type { Meta, StoryObj } from "@storybook/react-native";
import { Section } from "./Section";
import { Text } from "./Text";

export default {
  title: "Kit/Section",
  component: Section,
  args: { title: "Lessons", count: 4, children: <Text>What belongs under the heading.</Text> },
} satisfies Meta<typeof Section>;

export const Default: StoryObj<typeof Section> = {};
