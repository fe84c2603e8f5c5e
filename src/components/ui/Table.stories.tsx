import type { Meta, StoryObj } from "@storybook/react-native";
import { action } from "storybook/actions";
import { Badge } from "./Badge";
import { Table } from "./Table";

export default { title: "Kit/Table", component: Table } satisfies Meta<typeof Table>;

export const Programs: StoryObj<typeof Table> = {
  args: {
    label: "Programs",
    items: ["Public procurement", "Budgeting", "Data protection"].map((id) => ({ id })),
    icon: () => "school",
    onOpen: action("open"),
    columns: [
      { title: "Program", share: 3, cell: ({ id }) => id },
      { title: "Modules", cell: () => "3", inRow: () => "3 modules" },
      { title: "Status", cell: () => <Badge tone="success" label="Published" /> },
    ],
  },
};
