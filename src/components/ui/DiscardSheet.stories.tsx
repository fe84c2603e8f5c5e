import type { Meta, StoryObj } from "@storybook/react-native";
import { DiscardSheet } from "./DiscardSheet";
import { Opener } from "./storyParts";

export default { title: "Kit/DiscardSheet", component: DiscardSheet } satisfies Meta<typeof DiscardSheet>;

export const Default: StoryObj<typeof DiscardSheet> = {
  render: () => (
    <Opener>{({ visible, onClose }) => <DiscardSheet visible={visible} onDiscard={onClose} onKeep={onClose} />}</Opener>
  ),
};
