import type { Meta, StoryObj } from "@storybook/react-native";
import { SlabGap } from "./SlabGap";

export default { title: "Kit/SlabGap", component: SlabGap } satisfies Meta<typeof SlabGap>;

export const Default: StoryObj<typeof SlabGap> = {};
