import type { Meta, StoryObj } from "@storybook/react-native";
import { LinkedText } from "./LinkedText";

export default { title: "Kit/LinkedText", component: LinkedText } satisfies Meta<typeof LinkedText>;

export const Post: StoryObj<typeof LinkedText> = {
  args: { text: "The rules (https://example.org/rules) are short. Ask help@example.org for report.zip." },
};
