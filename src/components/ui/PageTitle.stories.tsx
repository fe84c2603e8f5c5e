import type { Meta, StoryObj } from "@storybook/react-native";
import { PageTitle } from "./PageTitle";

export default {
  title: "Kit/PageTitle",
  component: PageTitle,
  args: { title: "Home", overline: "Wednesday 6 January" },
} satisfies Meta<typeof PageTitle>;

export const Default: StoryObj<typeof PageTitle> = {};
