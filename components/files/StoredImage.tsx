import { Image, type ImageProps } from "expo-image";
import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { layout } from "../../constants/styles";
import type { StoredFileSource } from "../../hooks/useStoredFile";
import { useStoredImageUri } from "../../hooks/useStoredImageUri";
import { useTheme } from "../../hooks/useTheme";
import { Icon } from "../basics/Icon";

interface StoredImageProps extends StoredFileSource, Pick<ImageProps, "contentFit" | "onLoad"> {
  /** Omit it inside a control that has an accessible name of its own. */
  label?: string;
  /** Must give the image a size. */
  style?: StyleProp<ViewStyle>;
}

/** Shows a stored image from the phone, downloads it if necessary, or shows a placeholder. */
export function StoredImage({
  label = "",
  contentFit = "cover",
  onLoad,
  style,
  ...source
}: StoredImageProps): ReactElement {
  const { colors } = useTheme();
  const uri = useStoredImageUri(source);
  return (
    <View
      style={[styles.frame, layout.centered, { backgroundColor: colors.surfaceVariant }, style]}
    >
      {uri === null && <Icon name="image-outline" size={28} color="fieldOutline" />}
      {uri && (
        <Image
          source={{ uri }}
          accessible={label !== ""}
          accessibilityLabel={label}
          contentFit={contentFit}
          // The file is on disk already, and a second copy would outlive a sign-out.
          cachePolicy="memory"
          recyclingKey={source.fileRef}
          onLoad={onLoad}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
});
