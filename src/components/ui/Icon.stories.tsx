import type { Meta, StoryObj } from "@storybook/react-native";
import { Icon } from "./Icon";

export default { title: "Kit/Icon", component: Icon, args: { name: "school", size: "huge" } } satisfies Meta<
  typeof Icon
>;

export const Default: StoryObj<typeof Icon> = {};
