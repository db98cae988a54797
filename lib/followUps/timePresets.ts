import { addDays } from "date-fns/addDays";
import { addHours } from "date-fns/addHours";
import { roundToNearestMinutes } from "date-fns/roundToNearestMinutes";
import { set } from "date-fns/set";

export interface TimePreset {
  kind: "inTwoHours" | "nextOpening" | "tomorrow" | "inThreeDays";
  dueAt: Date;
}

const CALLING_START = { hours: 9, minutes: 30, seconds: 0, milliseconds: 0 };
const CALLING_END = { hours: 19, minutes: 0, seconds: 0, milliseconds: 0 };
const DEFAULT_CALL_TIME = { hours: 11, minutes: 0, seconds: 0, milliseconds: 0 };

/** Returns three follow-up times, each within calling hours. */
export function getTimePresets(now: Date): TimePreset[] {
  return [
    getEarliestPreset(now),
    { kind: "tomorrow", dueAt: set(addDays(now, 1), DEFAULT_CALL_TIME) },
    { kind: "inThreeDays", dueAt: set(addDays(now, 3), DEFAULT_CALL_TIME) },
  ];
}

function getEarliestPreset(now: Date): TimePreset {
  const dueAt = roundToNearestMinutes(addHours(now, 2), { nearestTo: 5 });
  const callingStart = set(dueAt, CALLING_START);
  if (dueAt < callingStart) return { kind: "nextOpening", dueAt: callingStart };
  if (dueAt > set(dueAt, CALLING_END))
    return { kind: "nextOpening", dueAt: addDays(callingStart, 1) };
  return { kind: "inTwoHours", dueAt };
}
