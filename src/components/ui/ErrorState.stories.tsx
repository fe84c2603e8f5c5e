import type { Meta, StoryObj } from "@storybook/react-native";
import { action } from "storybook/actions";
import { refusalOf } from "@/domain/refusals";
import { NoAnswerError, ServerError } from "@/offline/connection";
import { ErrorState } from "./ErrorState";

export default { title: "Kit/ErrorState", component: ErrorState, args: { onRetry: action("onRetry") } } satisfies Meta<
  typeof ErrorState
>;

export const Offline: StoryObj<typeof ErrorState> = { args: { error: new NoAnswerError() } };
export const NotAllowed: StoryObj<typeof ErrorState> = {
  args: { error: new ServerError(403, refusalOf("forbidden")) },
};
export const Failed: StoryObj<typeof ErrorState> = { args: { error: new ServerError(500, refusalOf("server_error")) } };
