import type { Meta, StoryObj } from "@storybook/react-native";
import { action } from "storybook/actions";
import { ListRow } from "./ListRow";
import { SwipeToDelete } from "./SwipeToDelete";

export default {
  title: "Kit/SwipeToDelete",
  component: SwipeToDelete,
  args: {
    children: <ListRow icon="download" title="Public procurement" detail="4.2 MB" />,
    onDelete: action("onDelete"),
  },
} satisfies Meta<typeof SwipeToDelete>;

export const Default: StoryObj<typeof SwipeToDelete> = {};
