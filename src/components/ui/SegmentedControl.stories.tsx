import type { Meta, StoryObj } from "@storybook/react-native";
import { action } from "storybook/actions";
import { SegmentedControl } from "./SegmentedControl";

export default {
  title: "Kit/SegmentedControl",
  component: SegmentedControl,
  args: {
    label: "Level",
    options: [
      { value: "beginner", label: "Beginner" },
      { value: "intermediate", label: "Intermediate" },
      { value: "advanced", label: "Advanced" },
    ],
    value: "beginner",
    onChange: action("onChange"),
  },
} satisfies Meta<typeof SegmentedControl>;

export const Default: StoryObj<typeof SegmentedControl> = {};
