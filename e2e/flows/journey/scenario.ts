import { toInstant } from "../../../domain/calendar";
import type { Phone } from "../../support/phone";

export const OFFICE_MEMBER_NAME = "Petra Lang";
export const PAINTER_NAME = "Jonas Keller";
export const TILER_NAME = "Murat Demir";
export const PROJECT_NAME = "Badsanierung Hoffmann";
export const ITEM_NAME = "Wandfliesen ansetzen";

/** A Monday in the past, so that no step depends on the time at which the test runs. */
const WORK_DATE = "2026-01-12";

export function setWorkdayTime(phone: Phone, time: string): Promise<void> {
  return phone.page.clock.setFixedTime(toInstant(WORK_DATE, time, "Europe/Berlin"));
}
