import type { Meta, StoryObj } from "@storybook/react-native";
import { action } from "storybook/actions";
import { ChoiceGroup } from "./ChoiceGroup";
import { LEVELS } from "./storyParts";

export default {
  title: "Kit/ChoiceGroup",
  component: ChoiceGroup,
  args: {
    label: "Your level",
    options: LEVELS,
    value: "beginner",
    onChange: action("onChange"),
  },
} satisfies Meta<typeof ChoiceGroup>;

export const Radio: StoryObj<typeof ChoiceGroup> = {};
export const Checkbox: StoryObj<typeof ChoiceGroup> = { args: { multiple: true, value: ["beginner", "advanced"] } };
export const Refused: StoryObj<typeof ChoiceGroup> = { args: { value: undefined, error: "Choose one." } };
