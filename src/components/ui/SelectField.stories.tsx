import type { Meta, StoryObj } from "@storybook/react-native";
import { action } from "storybook/actions";
import { SelectField } from "./SelectField";

export default {
  title: "Kit/SelectField",
  component: SelectField,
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
} satisfies Meta<typeof SelectField>;

export const Default: StoryObj<typeof SelectField> = {};
