import type { ComponentProps, ReactElement } from "react";

import { useClock } from "./useClock";
import { AppText } from "../../components";
import { calculateWorkedMinutes } from "../../domain/time/duration";
import type { TimeEntry } from "../../types/records";

const SECOND_MS = 1_000;

/** Returns "3:12:45". */
export function formatClock(minutes: number): string {
  const seconds = Math.round(minutes * 60);
  const padNumber = (value: number): string => String(Math.floor(value) % 60).padStart(2, "0");
  return `${Math.floor(seconds / 3600)}:${padNumber(seconds / 60)}:${padNumber(seconds)}`;
}

/** The only component that renders every second. */
export function TimerClock({
  timer,
  ...textProps
}: { timer: TimeEntry } & ComponentProps<typeof AppText>): ReactElement {
  const nowMs = useClock(SECOND_MS, Date.parse(timer.start));
  return (
    <AppText role="timer" isNumeric {...textProps}>
      {formatClock(calculateWorkedMinutes(timer, nowMs))}
    </AppText>
  );
}
