import type { Meta, StoryObj } from "@storybook/react-native";
import { action } from "storybook/actions";
import { ChoiceSheet } from "./ChoiceSheet";
import { LEVELS, Opener } from "./storyParts";

export default {
  title: "Kit/ChoiceSheet",
  component: ChoiceSheet,
  args: {
    title: "Level",
    options: LEVELS,
    value: "beginner",
    onChange: action("onChange"),
  },
  render: (args) => <Opener>{(state) => <ChoiceSheet {...args} {...state} />}</Opener>,
} satisfies Meta<typeof ChoiceSheet>;

export const Default: StoryObj<typeof ChoiceSheet> = {};
