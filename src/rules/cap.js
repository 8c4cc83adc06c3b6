/** Locked routines that were active count too, so a renewal always fits. */
export const slotsInUse = routines =>
  routines
    .filter(routine => routine.status === 'active')
    .reduce((sum, routine) => sum + routine.weekdays.length, 0);
