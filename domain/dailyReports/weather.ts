/** The app's choices. Any other value of `weather` is free text, or empty for none. */
export const WEATHER_KEYS = ["sunny", "cloudy", "rain", "frost", "snow", "wind"] as const;

export type WeatherKey = (typeof WEATHER_KEYS)[number];

export function isWeatherKey(weather: string): weather is WeatherKey {
  return WEATHER_KEYS.some((key) => key === weather);
}
