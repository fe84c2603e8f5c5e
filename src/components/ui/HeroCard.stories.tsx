import type { Meta, StoryObj } from "@storybook/react-native";
import { HeroCard } from "./HeroCard";
import { ProgressBar } from "./ProgressBar";

export default {
  title: "Kit/HeroCard",
  component: HeroCard,
  args: {
    overline: "In progress",
    title: "Public procurement",
    detail: "Next: Award criteria",
    children: <ProgressBar label="2 of 4 lessons" percent={50} />,
  },
} satisfies Meta<typeof HeroCard>;

export const Default: StoryObj<typeof HeroCard> = {};
