import type { Meta, StoryObj } from "@storybook/react-native";
import { Text } from "./Text";

export default { title: "Kit/Text", component: Text, args: { children: "Fair and open competition" } } satisfies Meta<
  typeof Text
>;

export const PageTitle: StoryObj<typeof Text> = { args: { variant: "pageTitle" } };
export const Section: StoryObj<typeof Text> = { args: { variant: "section" } };
export const Body: StoryObj<typeof Text> = {};
export const Faint: StoryObj<typeof Text> = { args: { variant: "detail", ink: "faint" } };
