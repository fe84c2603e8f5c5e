import "@/i18n";
import type { Preview } from "@storybook/react-native";
import { Column } from "@/components/ui";
import { theme } from "@/theme";

const preview: Preview = {
  decorators: [
    (Story) => (
      <Column grow style={{ padding: theme.spacing.lg, backgroundColor: theme.colors.page }}>
        <Story />
      </Column>
    ),
  ],
};

export default preview;
