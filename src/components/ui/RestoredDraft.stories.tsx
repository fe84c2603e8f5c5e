import type { Meta, StoryObj } from "@storybook/react-native";
import { action } from "storybook/actions";
import { RestoredDraft } from "./RestoredDraft";

export default {
  title: "Kit/RestoredDraft",
  component: RestoredDraft,
  args: { draft: { restored: true, startAgain: action("startAgain") } },
} satisfies Meta<typeof RestoredDraft>;

export const Default: StoryObj<typeof RestoredDraft> = {};
