import type { Unit } from "../types/records";

export const UNITS = ["m", "m2", "m3", "pc", "h", "kg", "l"] as const satisfies readonly Unit[];
