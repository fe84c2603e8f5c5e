import type { Meta, StoryObj } from "@storybook/react-native";
import { Column } from "./Column";
import { Text } from "./Text";

export default {
  title: "Kit/Column",
  component: Column,
  args: { gap: "md", children: [<Text key="1">First</Text>, <Text key="2">Second</Text>] },
} satisfies Meta<typeof Column>;

export const Default: StoryObj<typeof Column> = {};
