import type { Meta, StoryObj } from "@storybook/react-native";
import { action } from "storybook/actions";
import { EmptyState } from "./EmptyState";
import { ListRow } from "./ListRow";
import { PagedList } from "./PagedList";

export default {
  title: "Kit/PagedList",
  component: PagedList,
  args: {
    shape: "row",
    empty: <EmptyState icon="inbox" title="Nothing yet" />,
    renderItem: ({ id }) => <ListRow icon="article" title={id} />,
  },
} satisfies Meta<typeof PagedList>;

export const Long: StoryObj<typeof PagedList> = {
  args: {
    query: {
      data: Array.from({ length: 500 }, (_, index) => ({ id: `Lesson ${index + 1}` })),
      error: null,
      refetch: action("refetch"),
    },
  },
};
export const Empty: StoryObj<typeof PagedList> = {
  args: { query: { data: [], error: null, refetch: action("refetch") } },
};
