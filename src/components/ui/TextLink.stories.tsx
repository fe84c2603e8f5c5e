import type { Meta, StoryObj } from "@storybook/react-native";
import { TextLink } from "./TextLink";

export default { title: "Kit/TextLink", component: TextLink } satisfies Meta<typeof TextLink>;

export const Web: StoryObj<typeof TextLink> = { args: { href: "https://example.org", children: "Privacy statement" } };
