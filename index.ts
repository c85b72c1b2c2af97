import "react-native-get-random-values";

import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "./App";
import { getApiUrl } from "./constants/config";
import { nativeDeviceServices } from "./services/native";
import { startRuntime } from "./store/startRuntime";

const runtime = startRuntime(getApiUrl(), nativeDeviceServices);

registerRootComponent(() => createElement(App, { runtime }));
