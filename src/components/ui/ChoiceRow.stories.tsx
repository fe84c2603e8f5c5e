import type { Meta, StoryObj } from "@storybook/react-native";
import { action } from "storybook/actions";
import { ChoiceRow } from "./ChoiceRow";

export default {
  title: "Kit/ChoiceRow",
  component: ChoiceRow,
  args: { role: "checkbox", label: "Budgeting", checked: true, onPress: action("onPress") },
} satisfies Meta<typeof ChoiceRow>;

export const Checkbox: StoryObj<typeof ChoiceRow> = {};
export const Radio: StoryObj<typeof ChoiceRow> = { args: { role: "radio" } };
