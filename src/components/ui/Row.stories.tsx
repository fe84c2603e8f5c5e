import type { Meta, StoryObj } from "@storybook/react-native";
import { Row } from "./Row";
import { Text } from "./Text";

export default {
  title: "Kit/Row",
  component: Row,
  args: { gap: "md", children: [<Text key="1">First</Text>, <Text key="2">Second</Text>] },
} satisfies Meta<typeof Row>;

export const Packed: StoryObj<typeof Row> = {};
export const Spread: StoryObj<typeof Row> = { args: { spread: true } };
