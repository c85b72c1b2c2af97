import Constants from "expo-constants";

const DEFAULT_DEVELOPMENT_API_PORT = "8000";

/**
 * Returns `EXPO_PUBLIC_API_URL`. Without it, a development build uses the computer that serves
 * its JavaScript bundle, so that a phone on the same network needs no configuration.
 */
export function getApiUrl(): string {
  const configuredUrl: string = (process.env.EXPO_PUBLIC_API_URL ?? "").replace(/\/$/, "");
  const bundlerAddress = Constants.expoConfig?.hostUri;
  if (bundlerAddress) {
    const port: string = process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_DEVELOPMENT_API_PORT;
    return configuredUrl || `http://${new URL(`http://${bundlerAddress}`).hostname}:${port}`;
  }
  if (!configuredUrl.startsWith("https://")) {
    throw new Error(
      `EXPO_PUBLIC_API_URL="${configuredUrl}" must start with https:// in a release build`,
    );
  }
  return configuredUrl;
}
