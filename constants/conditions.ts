import type { Tone } from "./theme";
import type { SurveyEntry } from "../types/records";

export type Condition = SurveyEntry["condition"];

/** From the best to the worst. */
export const CONDITIONS = ["good", "worn", "damaged"] as const satisfies Condition[];

export const CONDITION_TONES = {
  good: "success",
  worn: "warning",
  damaged: "error",
} as const satisfies Record<Condition, Tone>;
