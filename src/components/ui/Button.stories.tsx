import type { Meta, StoryObj } from "@storybook/react-native";
import { action } from "storybook/actions";
import { Button } from "./Button";

export default {
  title: "Kit/Button",
  component: Button,
  args: { label: "Enroll", onPress: action("onPress") },
} satisfies Meta<typeof Button>;

export const Primary: StoryObj<typeof Button> = {};
export const Accent: StoryObj<typeof Button> = { args: { variant: "accent" } };
export const Quiet: StoryObj<typeof Button> = { args: { variant: "quiet" } };
export const Danger: StoryObj<typeof Button> = { args: { variant: "danger", label: "Delete all" } };
export const Compact: StoryObj<typeof Button> = { args: { compact: true } };
export const IconOnly: StoryObj<typeof Button> = { args: { iconOnly: true, icon: "close", label: "Close" } };
export const Busy: StoryObj<typeof Button> = { args: { busy: true } };
export const Disabled: StoryObj<typeof Button> = { args: { disabled: true } };
