import { REMINDER_CAP } from '../constants/limits';
import { slotsInUse } from './cap';
import { isReminding } from './freeLimit';
import { dayOf, instantOf, minuteOfDay, timeAt, weekdayOf } from './localTime';
import { firstOccurrence, nextOccurrence, pendingSnooze } from './schedule';

const SPARE_WEEKS = 8;

const reminderOf = (routine, name, facts) => {
  const reminder = {
    title: routine.title,
    message: routine.message,
    hour: routine.hour,
    minute: routine.minute,
    weekly: false,
    asksToOpen: false,
    ...facts,
  };
  // Two reminders with one id and one fingerprint need no rewriting.
  const fingerprint = JSON.stringify({
    ...reminder,
    ...(reminder.ignoresDate && { at: null }),
  });
  const id = `${routine.id}.${name}`;
  return { ...reminder, id, routineId: routine.id, fingerprint };
};

const snoozeReminder = (routine, at, clock) =>
  reminderOf(routine, 'snooze', {
    at,
    weekday: weekdayOf(dayOf(clock, at)),
    ...timeAt(clock, at),
  });

// iOS copies the hour and minute from the date that it is given, so a date in
// a spring-forward gap would shift every later week.
const calendarWeekly = (routine, weekday, { day, at }, clock) => {
  const inGap = minuteOfDay(timeAt(clock, at)) !== minuteOfDay(routine);
  return reminderOf(routine, weekday, {
    weekday,
    weekly: true,
    ignoresDate: true,
    at: inGap ? instantOf(clock, day + 7, routine) : at,
  });
};

/** Dated reminders for weekdays that are still quiet, sharing spare slots. */
const datedRuns = (quiet, spareSlots, clock) =>
  quiet.flatMap(({ routine, weekday, day }, index) => {
    const share = Math.ceil((spareSlots - index) / quiet.length);
    const lastWeek = Math.max(0, Math.min(SPARE_WEEKS, share));
    return Array.from({ length: lastWeek + 1 }, (_, week) =>
      reminderOf(routine, week === 0 ? weekday : `${weekday}+${week}`, {
        weekday,
        at: instantOf(clock, day + 7 * week, routine),
        asksToOpen: week === lastWeek,
      }),
    );
  });

/**
 * Everything that should be pending. `kind` is how the system repeats:
 * 'alarm' starts at a given instant, and 'calendar' (iOS) matches a weekday
 * and a time from now on, whatever date it was given.
 */
export const wantedReminders = ({ routines, plusActive, clock, kind }) => {
  const wanted = [];
  const quiet = [];
  for (const routine of routines) {
    if (!isReminding(routine, plusActive)) continue;
    for (const weekday of routine.weekdays) {
      const next = nextOccurrence(routine, clock, [weekday]);
      if (kind === 'alarm') {
        const facts = { weekday, weekly: true, at: next.at };
        wanted.push(reminderOf(routine, weekday, facts));
      } else if (next.day === firstOccurrence(routine, [weekday], clock).day) {
        wanted.push(calendarWeekly(routine, weekday, next, clock));
      } else {
        quiet.push({ routine, weekday, day: next.day });
      }
    }
    const snoozeAt = pendingSnooze(routine, clock);
    if (snoozeAt) wanted.push(snoozeReminder(routine, snoozeAt, clock));
  }
  const spareSlots = REMINDER_CAP - slotsInUse(routines, clock.now);
  return [...wanted, ...datedRuns(quiet, spareSlots, clock)];
};
