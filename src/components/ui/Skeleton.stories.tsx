import type { Meta, StoryObj } from "@storybook/react-native";
import { Skeleton } from "./Skeleton";

export default { title: "Kit/Skeleton", component: Skeleton, args: { count: 3 } } satisfies Meta<typeof Skeleton>;

export const Cards: StoryObj<typeof Skeleton> = {};
export const Rows: StoryObj<typeof Skeleton> = { args: { shape: "row" } };
export const Lines: StoryObj<typeof Skeleton> = { args: { shape: "line" } };
