import type { IconName } from "../../components";
import type { WeatherKey } from "../../domain/dailyReports/weather";

export const WEATHER_ICONS: Record<WeatherKey, IconName> = {
  sunny: "weather-sunny",
  cloudy: "weather-cloudy",
  rain: "weather-pouring",
  frost: "snowflake",
  snow: "weather-snowy-heavy",
  wind: "weather-windy",
};
