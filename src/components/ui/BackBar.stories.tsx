import type { Meta, StoryObj } from "@storybook/react-native";
import { action } from "storybook/actions";
import { BackBar } from "./BackBar";

export default {
  title: "Kit/BackBar",
  component: BackBar,
  args: { title: "Downloads", onBack: action("onBack") },
} satisfies Meta<typeof BackBar>;

export const Default: StoryObj<typeof BackBar> = {};
