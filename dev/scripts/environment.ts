import { existsSync } from "node:fs";
import path from "node:path";

import which from "which";

import { ROOT_DIRECTORY, SERVER_DIRECTORY, SERVER_PYTHON } from "./paths";

const DEFAULT_DATABASE_URL = "postgresql://localhost:5432/lotwerk";
const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

/** Reads `.env`, without overriding variables that are set, and fills in the defaults. */
export function loadEnvironment(): void {
  const envFilePath = path.join(ROOT_DIRECTORY, ".env");
  if (existsSync(envFilePath)) {
    process.loadEnvFile(envFilePath);
  }
  process.env.DATABASE_URL ||= DEFAULT_DATABASE_URL;
  process.env.PYTHONPATH = SERVER_DIRECTORY;
  process.env.EXPO_NO_TELEMETRY = "1";
  // The project uses none of Expo's hosted services, so its CLI needs no network.
  process.env.EXPO_OFFLINE = "1";
}

export function requireServerPackages(): void {
  if (!existsSync(SERVER_PYTHON)) {
    console.error("The server's packages are missing: run `poetry -C server install`.");
    process.exit(1);
  }
}

/** Returns `DATABASE_URL` with another database on the same server. */
export function getSiblingDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error("Chromium is not on PATH: install it, or set CHROMIUM_PATH in .env.");
  }
  return executablePath;
}
