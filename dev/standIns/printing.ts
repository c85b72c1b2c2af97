import type { Printing } from "../../types/device";
import { getServiceUrl } from "../ports";

export const printing: Printing = {
  async printToPdf(html) {
    const response = await fetch(getServiceUrl("print"), { method: "POST", body: html });
    if (!response.ok) {
      throw new Error(`print server answered with status=${response.status}`);
    }
    return URL.createObjectURL(await response.blob());
  },
};
