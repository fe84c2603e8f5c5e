import type { Meta, StoryObj } from "@storybook/react-native";
import { PageNotice } from "./PageNotice";

export default {
  title: "Kit/PageNotice",
  component: PageNotice,
  args: { icon: "error-outline", title: "This screen could not be shown", message: "Your saved work is safe." },
} satisfies Meta<typeof PageNotice>;

export const Default: StoryObj<typeof PageNotice> = {};
