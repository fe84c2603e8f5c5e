import type { Meta, StoryObj } from "@storybook/react-native";
import { Badge } from "./Badge";
import { Row } from "./Row";

export default {
  title: "Kit/Badge",
  component: Badge,
  args: { label: "Beginner" },
  decorators: [
    (Story) => (
      <Row>
        <Story />
      </Row>
    ),
  ],
} satisfies Meta<typeof Badge>;

export const Neutral: StoryObj<typeof Badge> = {};
export const Success: StoryObj<typeof Badge> = { args: { tone: "success", icon: "check", label: "Downloaded" } };
export const Warning: StoryObj<typeof Badge> = { args: { tone: "warning", label: "Update available" } };
