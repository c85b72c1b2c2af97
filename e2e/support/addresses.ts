import { getPorts } from "../../dev/ports";
import { loadEnvironment } from "../../dev/scripts/environment";

const DEFAULT_TEST_API_PORT = 8100;

loadEnvironment();

export const PORTS = getPorts(Number(process.env.TEST_API_PORT ?? DEFAULT_TEST_API_PORT));
export const API_URL = `http://127.0.0.1:${PORTS.api}`;
export const PREVIEW_URL = `http://127.0.0.1:${PORTS.preview}`;
export const PRINT_URL = `http://127.0.0.1:${PORTS.print}`;
