import Constants from "expo-constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  AppText,
  Icon,
  ListRow,
  Logo,
  RowGroup,
  ScreenLayout,
  ScrollBody,
  SectionHeader,
  TopBar,
} from "../../components";
import { spacing } from "../../constants/theme";
import { useOpenLink } from "../../hooks/useOpenLink";

const CREDITS = [
  { subject: "postcodes", name: "GeoNames", license: "CC BY 4.0", url: "https://www.geonames.org" },
  { subject: "typeface", name: "Inter", license: "SIL OFL 1.1", url: "https://rsms.me/inter" },
  {
    subject: "icons",
    name: "Material Design Icons",
    license: "Apache 2.0",
    url: "https://pictogrammers.com",
  },
  {
    subject: "pdfViewer",
    name: "PDF.js",
    license: "Apache 2.0",
    url: "https://mozilla.github.io/pdf.js",
  },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <ScreenLayout topBar={<TopBar title={t("settings.about.title")} />}>
      <ScrollBody>
        <View style={styles.brand}>
          <Logo size={72} />
          <AppText variant="title">Lotwerk</AppText>
          <AppText color="textSecondary">
            {t("settings.about.version", { version: Constants.expoConfig?.version })}
          </AppText>
        </View>
        <SectionHeader title={t("settings.about.credits")} />
        <RowGroup>
          {CREDITS.map(({ subject, name, license, url }) => (
            <ListRow
              key={name}
              title={name}
              subtitle={`${t(`settings.about.subjects.${subject}`)} · ${license}`}
              trailing={<Icon name="open-in-new" size={20} />}
              onPress={() => openLink(url)}
            />
          ))}
        </RowGroup>
      </ScrollBody>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: "center", gap: spacing.sm, paddingVertical: spacing.xl },
});
