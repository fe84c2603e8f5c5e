import type { Meta, StoryObj } from "@storybook/react-native";
import { action } from "storybook/actions";
import { NoAnswerError } from "@/offline/connection";
import { QueryView } from "./QueryView";
import { Text } from "./Text";

export default {
  title: "Kit/QueryView",
  component: QueryView,
  args: { children: (data) => <Text>{String(data)}</Text> },
} satisfies Meta<typeof QueryView>;

export const Loading: StoryObj<typeof QueryView> = {
  args: { query: { data: undefined, error: null, refetch: action("refetch") } },
};
export const Offline: StoryObj<typeof QueryView> = {
  args: { query: { data: undefined, error: new NoAnswerError(), refetch: action("refetch") } },
};
export const Loaded: StoryObj<typeof QueryView> = {
  args: { query: { data: "The reply", error: null, refetch: action("refetch") } },
};
