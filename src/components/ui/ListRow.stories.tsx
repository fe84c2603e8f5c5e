import type { Meta, StoryObj } from "@storybook/react-native";
import { action } from "storybook/actions";
import { Button } from "./Button";
import { ListRow } from "./ListRow";

export default {
  title: "Kit/ListRow",
  component: ListRow,
  args: { title: "Award criteria", detail: "Video · 6 min", icon: "play-circle", onPress: action("onPress") },
} satisfies Meta<typeof ListRow>;

export const Default: StoryObj<typeof ListRow> = {};
export const Selected: StoryObj<typeof ListRow> = { args: { selected: true } };
export const WithButton: StoryObj<typeof ListRow> = {
  args: { trailing: <Button iconOnly icon="delete-outline" label="Delete" onPress={action("delete")} /> },
};
