/** The weather and the notes of a report that can no longer be edited. */
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { WEATHER_ICONS } from "./weatherIcons";
import { AppText, Card, ListRow } from "../../components";
import { spacing } from "../../constants/theme";
import { isWeatherKey } from "../../domain/dailyReports/weather";
import { formatWeather } from "../../utils/siteWorkTexts";

export function WeatherRow({ weather }: { weather: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={isWeatherKey(weather) ? WEATHER_ICONS[weather] : "weather-partly-cloudy"}
      title={formatWeather(weather)}
      subtitle={t("dailyReports.weather")}
    />
  );
}

export function NotesCard({ notes }: { notes: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.notes}>
      <AppText variant="caption" color="textSecondary">
        {t("common.notes")}
      </AppText>
      <AppText selectable>{notes}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.xs },
});
