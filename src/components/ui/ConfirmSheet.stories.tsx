import type { Meta, StoryObj } from "@storybook/react-native";
import { action } from "storybook/actions";
import { ConfirmSheet } from "./ConfirmSheet";
import { Opener } from "./storyParts";

export default {
  title: "Kit/ConfirmSheet",
  component: ConfirmSheet,
  args: {
    title: "Delete this download?",
    message: "Your progress stays.",
    confirmLabel: "Delete",
    destructive: true,
    onConfirm: action("onConfirm"),
  },
  render: (args) => <Opener>{(state) => <ConfirmSheet {...args} {...state} />}</Opener>,
} satisfies Meta<typeof ConfirmSheet>;

export const Default: StoryObj<typeof ConfirmSheet> = {};
