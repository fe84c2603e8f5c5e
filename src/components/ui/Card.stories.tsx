import type { Meta, StoryObj } from "@storybook/react-native";
import { action } from "storybook/actions";
import { Card } from "./Card";
import { Text } from "./Text";

export default {
  title: "Kit/Card",
  component: Card,
  args: { children: <Text variant="section">Public procurement</Text> },
} satisfies Meta<typeof Card>;

export const Grey: StoryObj<typeof Card> = {};
export const Pressable: StoryObj<typeof Card> = { args: { onPress: action("onPress") } };
