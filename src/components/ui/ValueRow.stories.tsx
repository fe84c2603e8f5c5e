import type { Meta, StoryObj } from "@storybook/react-native";
import { ValueRow } from "./ValueRow";

export default {
  title: "Kit/ValueRow",
  component: ValueRow,
  args: { label: "Time spent", value: "1 h 5 min" },
} satisfies Meta<typeof ValueRow>;

export const Default: StoryObj<typeof ValueRow> = {};
