import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Button, IconButton, Touchable } from "../../components";
import { layout } from "../../constants/styles";
import { radii } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

interface CameraControlsProps {
  isReady: boolean;
  isBusy: boolean;
  onShutter(): void;
  onImport(): void;
}

export function CameraControls({
  isReady,
  isBusy,
  onShutter,
  onImport,
}: CameraControlsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <View style={layout.row}>
      <View style={[layout.fill, layout.centered]}>
        <IconButton
          icon="image-multiple-outline"
          label={t("photos.chooseFromLibrary")}
          onPress={onImport}
        />
      </View>
      <Touchable
        aria-label={t("photos.take")}
        aria-busy={isBusy}
        disabled={!isReady}
        onPress={onShutter}
        style={[styles.shutterRing, { borderColor: colors.text }]}
      >
        <View style={[styles.shutter, layout.centered, { backgroundColor: colors.text }]}>
          {isBusy && <ActivityIndicator aria-hidden color={colors.surface} />}
        </View>
      </Touchable>
      <View style={[layout.fill, layout.centered]}>
        <Button variant="text" label={t("common.done")} onPress={() => navigation.goBack()} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shutterRing: { width: 76, height: 76, padding: 4, borderWidth: 3, borderRadius: radii.full },
  shutter: { flex: 1, borderRadius: radii.full },
});
