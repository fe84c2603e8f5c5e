import type { Meta, StoryObj } from "@storybook/react-native";
import { FormScrollView } from "./FormScrollView";
import { TextField } from "./TextField";

export default {
  title: "Kit/FormScrollView",
  component: FormScrollView,
  args: { children: <TextField multiline label="Reflection" value="" /> },
} satisfies Meta<typeof FormScrollView>;

export const Default: StoryObj<typeof FormScrollView> = {};
