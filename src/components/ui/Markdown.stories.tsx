import type { Meta, StoryObj } from "@storybook/react-native";
import { Markdown } from "./Markdown";

const text = `## Before you buy

Check the **value** of the contract, *then* read [the rules](https://example.org/rules).

1. Describe the need
2. Ask for offers
   - at least three

| Value | Procedure |
| --: | --- |
| 5,000 | One offer |
| 140,000 | Open tender |`;

export default { title: "Kit/Markdown", component: Markdown, args: { text } } satisfies Meta<typeof Markdown>;

export const Formatted: StoryObj<typeof Markdown> = {};
export const Plain: StoryObj<typeof Markdown> = { args: { plain: true } };
