import { use, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { theme, type Tone } from "@/theme";
import { Column } from "./Column";
import { Icon, type IconName } from "./Icon";
import { SurfaceContext } from "./surface";
import { Tappable } from "./Tappable";
import { Text } from "./Text";
import { Thumbnail } from "./Thumbnail";

export type ListRowProps = {
  title: string;
  detail?: string;
  icon?: IconName;
  iconTone?: Tone;
  onPress?: () => void;
  selected?: boolean;
  /** Stands beside the row's own button, so it may hold controls. It replaces the chevron. */
  trailing?: ReactNode;
  /** Badges or a bar under the text. No controls when the row has `onPress`. */
  children?: ReactNode;
  testID?: string;
};

export function ListRow(props: ListRowProps): ReactElement {
  const { title, detail, icon, iconTone, onPress, selected, trailing, children, testID } = props;
  const surface = use(SurfaceContext);
  const content = (
    <>
      {icon && <Thumbnail icon={icon} tone={iconTone} />}
      <Column gap="xxs" grow>
        <Text variant="strong">{title}</Text>
        {!!detail && (
          <Text variant="detail" ink="secondary">
            {detail}
          </Text>
        )}
        {children}
      </Column>
      {onPress && !trailing && <Icon name="chevron-right" ink="faint" />}
    </>
  );
  return (
    <SurfaceContext value={selected ? "card" : surface}>
      <View testID={testID} style={[styles.row, selected && styles.selected]}>
        {onPress ? (
          <Tappable onPress={onPress} style={styles.main} {...(selected && { "aria-current": true })}>
            {content}
          </Tappable>
        ) : (
          <View style={styles.main}>{content}</View>
        )}
        {trailing}
      </View>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing.sm,
    marginHorizontal: -theme.spacing.sm,
    paddingHorizontal: theme.spacing.sm,
    borderRadius: theme.radius.control,
  },
  selected: { backgroundColor: theme.colors.selected },
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing.md,
    minHeight: theme.sizes.row,
    paddingVertical: theme.spacing.sm,
    borderRadius: theme.radius.control,
  },
});
