/** Runs the server's Python with this script's arguments and the settings of `.env`. */
import { spawnSync } from "node:child_process";

import { loadEnvironment, requireServerPackages } from "./environment";
import { SERVER_DIRECTORY, SERVER_PYTHON } from "./paths";

loadEnvironment();
requireServerPackages();
const { status } = spawnSync(SERVER_PYTHON, process.argv.slice(2), {
  cwd: SERVER_DIRECTORY,
  stdio: "inherit",
});
process.exit(status ?? 1);
