import type { Meta, StoryObj } from "@storybook/react-native";
import { action } from "storybook/actions";
import { SegmentedControl } from "./SegmentedControl";
import { LEVELS } from "./storyParts";

export default {
  title: "Kit/SegmentedControl",
  component: SegmentedControl,
  args: {
    label: "Level",
    options: LEVELS,
    value: "beginner",
    onChange: action("onChange"),
  },
} satisfies Meta<typeof SegmentedControl>;

export const Default: StoryObj<typeof SegmentedControl> = {};
