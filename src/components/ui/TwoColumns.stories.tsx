import type { Meta, StoryObj } from "@storybook/react-native";
import { Text } from "./Text";
import { TwoColumns } from "./TwoColumns";

export default {
  title: "Kit/TwoColumns",
  component: TwoColumns,
  args: { first: <Text>First</Text>, second: <Text>Beside it from 768 wide</Text> },
} satisfies Meta<typeof TwoColumns>;

export const Default: StoryObj<typeof TwoColumns> = {};
