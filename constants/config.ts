import Constants from "expo-constants";

const DEFAULT_DEVELOPMENT_API_PORT = "8000";

/**
 * Returns `EXPO_PUBLIC_API_URL`. Without it, a development build uses the computer that serves
 * its JavaScript bundle, so that a phone on the same network needs no configuration.
 */
export function getApiUrl(): string {
  const configuredUrl: string | undefined = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) {
    return configuredUrl.replace(/\/$/, "");
  }
  const bundlerAddress = Constants.expoConfig?.hostUri;
  if (!bundlerAddress) {
    throw new Error("EXPO_PUBLIC_API_URL must be set for a release build");
  }
  const port: string = process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_DEVELOPMENT_API_PORT;
  return `http://${new URL(`http://${bundlerAddress}`).hostname}:${port}`;
}
