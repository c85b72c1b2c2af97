/** `npm run dev`: the API, Metro for phones and the browser preview, until Ctrl-C. */
import { spawnSync } from "node:child_process";
import { networkInterfaces } from "node:os";
import { setTimeout as sleep } from "node:timers/promises";

import concurrently from "concurrently";

import { getPorts, type Ports } from "../ports";
import { seedDemoCompanyOnce } from "../seed";
import { loadEnvironment, requireServerPackages } from "./environment";
import { DEV_DIRECTORY, ROOT_DIRECTORY, SERVER_PYTHON } from "./paths";
import { startPrintServer } from "./printServer";
import { DEMO_PASSWORD, DEMO_STAFF, getDemoEmail } from "../seed/staff";

const DEFAULT_API_PORT = 8000;
const POLL_INTERVAL_MS = 250;

function prepareDatabase(): void {
  const { status } = spawnSync(SERVER_PYTHON, ["prepare_database.py"], {
    cwd: DEV_DIRECTORY,
    stdio: "inherit",
  });
  if (status !== 0) {
    process.exit(1);
  }
}

function findLocalNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === "IPv4" && !entry.internal)?.address ?? "localhost"
  );
}

async function waitUntilReachable(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))) {
    await sleep(POLL_INTERVAL_MS);
  }
}

function printSummary(ports: Ports): void {
  const logins = DEMO_STAFF.map(({ key, role }) => `  ${role.padEnd(8)} ${getDemoEmail(key)}`);
  console.log(`
Lotwerk is running. Ctrl-C stops it.

  Preview  http://localhost:${ports.preview}
  Phone    http://${findLocalNetworkAddress()}:${ports.metro} (open it in a development build)
  API      http://localhost:${ports.api}/docs

Test logins, all with the password ${DEMO_PASSWORD}:

${logins.join("\n")}
`);
}

async function main(): Promise<void> {
  loadEnvironment();
  requireServerPackages();
  prepareDatabase();
  const ports = getPorts(Number(process.env.API_PORT ?? DEFAULT_API_PORT));
  const apiUrl = `http://127.0.0.1:${ports.api}`;
  // Headless keeps Expo's CLI from downloading its desktop debugger.
  const env = { EXPO_PUBLIC_API_PORT: String(ports.api), EXPO_UNSTABLE_HEADLESS: "1" };

  const { result, commands } = concurrently(
    [
      {
        name: "api",
        command: `"${SERVER_PYTHON}" dev/api_server.py --host 0.0.0.0 --port ${ports.api} --file-directory server/.data/files`,
      },
      { name: "phone", command: `expo start --dev-client --port ${ports.metro}`, env },
      { name: "preview", command: `expo start --port ${ports.preview}`, env, cwd: DEV_DIRECTORY },
    ],
    { cwd: ROOT_DIRECTORY, killOthersOn: ["failure", "success"] },
  );
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );

  try {
    startPrintServer(ports);
    await waitUntilReachable(`${apiUrl}/health`);
    await seedDemoCompanyOnce(apiUrl);
    printSummary(ports);
  } catch (error) {
    console.error(error);
    commands.forEach((command) => command.kill());
  }
}

void main();
