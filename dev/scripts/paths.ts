import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, "dev");
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");

/** The interpreter of the virtual environment that `poetry -C server install` creates. */
export const SERVER_PYTHON = path.join(
  SERVER_DIRECTORY,
  process.platform === "win32" ? ".venv/Scripts/python.exe" : ".venv/bin/python",
);
