import { printToFileAsync } from "expo-print";

import type { Printing } from "../../types/device";

/** In points. The library's default is US Letter. */
const A4_SIZE = { width: 595, height: 842 };
/** In percent. Android would follow the system's text size, and lines would overflow the page. */
const TEXT_ZOOM = 100;

export const printing: Printing = {
  async printToPdf(html) {
    const { uri } = await printToFileAsync({ html, ...A4_SIZE, textZoom: TEXT_ZOOM });
    return uri;
  },
};
