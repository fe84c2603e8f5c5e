import type { Meta, StoryObj } from "@storybook/react-native";
import { action } from "storybook/actions";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

export default {
  title: "Kit/Tappable",
  component: Tappable,
  args: { children: <Text>Anything can be a button.</Text>, onPress: action("onPress") },
} satisfies Meta<typeof Tappable>;

export const Default: StoryObj<typeof Tappable> = {};
