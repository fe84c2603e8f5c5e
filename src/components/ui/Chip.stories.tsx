import type { Meta, StoryObj } from "@storybook/react-native";
import { action } from "storybook/actions";
import { Chip } from "./Chip";
import { Row } from "./Row";

export default {
  title: "Kit/Chip",
  component: Chip,
  args: { label: "Level", icon: "expand-more", onPress: action("onPress") },
  decorators: [
    (Story) => (
      <Row>
        <Story />
      </Row>
    ),
  ],
} satisfies Meta<typeof Chip>;

export const Resting: StoryObj<typeof Chip> = {};
export const Active: StoryObj<typeof Chip> = { args: { active: true, label: "Beginner" } };
