/**
 * The ReminderScheduler interface. A reminder is what `wantedReminders` gives.
 *
 * kind                    'alarm' or 'calendar': how the system repeats
 * schedule(routine)       sets or replaces `routine.reminders`, as exact alarms
 *                         if `routine.exact`; throws `reminderCap` past 64
 * cancel(ids)             cancels single reminders
 * cancelForRoutine(id)    cancels all of one routine's
 * list()                  [{ id, routineId, at, fingerprint, exact, delivered }]
 * pendingCount()
 * show(reminder)          shows a notification at once
 * readStatus()            { allowed, channelMuted, exactAlarms, batteryRestricted }
 * requestPermission()
 * openSettings(topic)     'notifications', 'channel', 'exactAlarms' or 'battery'
 * onOpen(handler)         calls handler(routineId) once for each tap
 * onDelivered(handler)    awaits handler() after a reminder was shown
 */
import { REMINDER_CAP } from '../../constants/limits';
import { Failure } from '../../utils/Failure';

export const requireRoomFor = (reminders, pendingIds) => {
  const ids = new Set([...pendingIds, ...reminders.map(({ id }) => id)]);
  if (ids.size <= REMINDER_CAP) return;
  throw new Failure('reminderCap', {
    free: Math.max(0, REMINDER_CAP - pendingIds.length),
    needed: ids.size - pendingIds.length,
  });
};
