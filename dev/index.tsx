/** The browser preview: the same app as on a phone, with stand-ins for the device services. */
import "./preview.css";

import { registerRootComponent } from "expo";

import { App } from "../App";
import { applyFontScale } from "./fontScale";
import { getServiceUrl } from "./ports";
import { browserDeviceServices } from "./standIns";
import { startRuntime } from "../store/startRuntime";

const fontScale = localStorage.getItem("preview.fontScale");
if (fontScale !== null) {
  applyFontScale(Number(fontScale));
}

const runtime = startRuntime(getServiceUrl("api"), browserDeviceServices);

registerRootComponent(() => <App runtime={runtime} />);
