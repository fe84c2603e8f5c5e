import type { Meta, StoryObj } from "@storybook/react-native";
import { action } from "storybook/actions";
import { SwitchRow } from "./SwitchRow";

export default {
  title: "Kit/SwitchRow",
  component: SwitchRow,
  args: { label: "Wi-Fi only", hint: "Progress is sent on any connection.", value: true, onChange: action("onChange") },
} satisfies Meta<typeof SwitchRow>;

export const On: StoryObj<typeof SwitchRow> = {};
export const Off: StoryObj<typeof SwitchRow> = { args: { value: false } };
