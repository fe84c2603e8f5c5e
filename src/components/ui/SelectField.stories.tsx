import type { Meta, StoryObj } from "@storybook/react-native";
import { action } from "storybook/actions";
import { SelectField } from "./SelectField";
import { LEVELS } from "./storyParts";

export default {
  title: "Kit/SelectField",
  component: SelectField,
  args: {
    label: "Level",
    options: LEVELS,
    value: "beginner",
    onChange: action("onChange"),
  },
} satisfies Meta<typeof SelectField>;

export const Default: StoryObj<typeof SelectField> = {};
