/** Builds the preview and serves it. `REUSE_PREVIEW_BUILD=1` serves the previous build instead. */
import { execSync } from "node:child_process";
import { createServer } from "node:http";
import path from "node:path";

import sirv from "sirv";

import { PORTS } from "./addresses";
import { DEV_DIRECTORY } from "../../dev/scripts/paths";

if (!process.env.REUSE_PREVIEW_BUILD) {
  execSync("expo export --platform web --no-minify", {
    cwd: DEV_DIRECTORY,
    stdio: "pipe",
    encoding: "utf8",
  });
}
createServer(sirv(path.join(DEV_DIRECTORY, "dist"), { dotfiles: true })).listen(
  PORTS.preview,
  "127.0.0.1",
);
