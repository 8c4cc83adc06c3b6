import { LATE_WINDOW } from '../constants/limits';

// A ten-minute reminder holds its slot for as long as it may still arrive.
const slotsOf = (routine, now) => {
  const snoozed =
    routine.snoozeAt && Date.parse(routine.snoozeAt) + LATE_WINDOW > now;
  return routine.weekdays.length + (snoozed ? 1 : 0);
};

/** Locked routines that were active count too, so a renewal always fits. */
export const slotsInUse = (routines, now) =>
  routines
    .filter(routine => routine.status === 'active')
    .reduce((sum, routine) => sum + slotsOf(routine, now), 0);
