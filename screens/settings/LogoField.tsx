import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { z } from "zod";

import type { companySchema } from "./companySchemas";
import { Icon, IconButton, ListRow, RowGroup, StoredImage } from "../../components";
import { COMPANY_SCOPE_ID } from "../../constants/collections";
import { layout } from "../../constants/styles";
import { lightTheme, radii, spacing } from "../../constants/theme";
import { useAction } from "../../hooks/useAction";
import { usePermissions } from "../../hooks/useSession";
import { pickLibraryImage } from "../../services/imagePreparation";

const MAX_LOGO_SIDE = 1024;

type CompanyInput = z.input<typeof companySchema>;

function LogoImage({
  pickedLogoUri,
  logoRef,
}: Pick<CompanyInput, "pickedLogoUri" | "logoRef">): ReactElement {
  const imageProps = { contentFit: "contain", style: styles.image } as const;
  if (pickedLogoUri) {
    return <Image source={{ uri: pickedLogoUri }} accessibilityLabel="" {...imageProps} />;
  }
  if (logoRef) {
    return <StoredImage scopeId={COMPANY_SCOPE_ID} fileRef={logoRef} {...imageProps} />;
  }
  return <Icon name="image-plus-outline" size={28} color="fieldOutline" />;
}

export function LogoField(): ReactElement {
  const { t } = useTranslation();
  const { canAdminister } = usePermissions();
  const logoRef = useController<CompanyInput, "logoRef">({ name: "logoRef" }).field;
  const pickedUri = useController<CompanyInput, "pickedLogoUri">({ name: "pickedLogoUri" }).field;
  const hasLogo = Boolean(pickedUri.value ?? logoRef.value);

  const [pickLogo] = useAction(async () => {
    const image = await pickLibraryImage({ maxSide: MAX_LOGO_SIDE, format: "png" });
    if (image) {
      pickedUri.onChange(image.uri);
    }
  });

  function removeLogo(): void {
    pickedUri.onChange(null);
    logoRef.onChange(null);
  }

  const removeButton = (
    <IconButton
      icon="trash-can-outline"
      color="textSecondary"
      label={t("settings.company.removeLogo")}
      onPress={removeLogo}
    />
  );
  const actionTitle = t(hasLogo ? "settings.company.changeLogo" : "settings.company.addLogo");
  return (
    <RowGroup>
      <ListRow
        leading={
          <View style={[styles.paper, layout.centered]}>
            <LogoImage pickedLogoUri={pickedUri.value} logoRef={logoRef.value} />
          </View>
        }
        title={canAdminister ? actionTitle : t("settings.company.logo")}
        subtitle={t(canAdminister || hasLogo ? "settings.company.logoHint" : "settings.notSet")}
        accessory={canAdminister && hasLogo && removeButton}
        onPress={canAdminister ? pickLogo : undefined}
      />
    </RowGroup>
  );
}

// The logo is shown on white in the dark theme too, because that is how it prints.
const styles = StyleSheet.create({
  paper: {
    width: 72,
    height: 72,
    padding: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.tile,
    borderColor: lightTheme.colors.outline,
    backgroundColor: lightTheme.colors.surface,
  },
  image: { width: "100%", height: "100%", backgroundColor: lightTheme.colors.surface },
});
