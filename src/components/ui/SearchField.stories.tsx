import type { Meta, StoryObj } from "@storybook/react-native";
import { action } from "storybook/actions";
import { SearchField } from "./SearchField";

export default {
  title: "Kit/SearchField",
  component: SearchField,
  args: { label: "Search programs", value: "", onChangeText: action("onChangeText") },
} satisfies Meta<typeof SearchField>;

export const Empty: StoryObj<typeof SearchField> = {};
export const Filled: StoryObj<typeof SearchField> = { args: { value: "budget" } };
