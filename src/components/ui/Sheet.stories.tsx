import type { Meta, StoryObj } from "@storybook/react-native";
import { Opener } from "./storyParts";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

export default {
  title: "Kit/Sheet",
  component: Sheet,
  args: { title: "About downloads", children: <Text>They go on across screens.</Text> },
  render: (args) => <Opener>{(state) => <Sheet {...args} {...state} />}</Opener>,
} satisfies Meta<typeof Sheet>;

export const Default: StoryObj<typeof Sheet> = {};
