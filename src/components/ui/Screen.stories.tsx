import type { Meta, StoryObj } from "@storybook/react-native";
import { action } from "storybook/actions";
import { Button } from "./Button";
import { Screen } from "./Screen";
import { Text } from "./Text";

export default {
  title: "Kit/Screen",
  component: Screen,
  args: { title: "Progress", children: <Text>The body scrolls.</Text> },
} satisfies Meta<typeof Screen>;

export const Tab: StoryObj<typeof Screen> = {};
export const Stacked: StoryObj<typeof Screen> = {
  args: { back: action("back"), footer: <Button label="Save" onPress={action("save")} /> },
};
