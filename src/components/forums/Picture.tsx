import type { ReactElement } from "react";
import { Image, StyleSheet, View } from "react-native";
import { usePictureAddress } from "@/hooks/forums/usePictureAddress";
import { theme } from "@/theme";

const HEIGHT = 200;

export type PictureProps = { path: string; name: string; small?: boolean };

/** An attached picture. Its room is taken from the start, so that the posts below do not move when it arrives. */
export function Picture({ path, name, small }: PictureProps): ReactElement {
  const uri = usePictureAddress(path);
  return (
    <View style={[styles.frame, small ? styles.small : styles.large]}>
      {!!uri && (
        <Image
          alt={name}
          aria-label={name}
          source={{ uri }}
          resizeMode={small ? "cover" : "contain"}
          style={styles.image}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", borderRadius: theme.radius.field, backgroundColor: theme.colors.page },
  small: { width: theme.sizes.target, height: theme.sizes.target },
  large: { height: HEIGHT },
  image: { width: "100%", height: "100%" },
});
