import type { Meta, StoryObj } from "@storybook/react-native";
import { Thumbnail } from "./Thumbnail";

export default { title: "Kit/Thumbnail", component: Thumbnail, args: { icon: "quiz" } } satisfies Meta<
  typeof Thumbnail
>;

export const Grey: StoryObj<typeof Thumbnail> = {};
export const Done: StoryObj<typeof Thumbnail> = { args: { icon: "check", tone: "accent" } };
